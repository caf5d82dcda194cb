import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField, UiProvider } from '.';

function pickDate(date) {
  if (Platform.OS === 'android') {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it("reports the native picker's date as a calendar date", () => {
  const onChange = jest.fn();
  render(<DateField label="Born" value="2026-03-16" onChange={onChange} />, {
    wrapper: UiProvider,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Born: 16 Mar 2026' }));
  pickDate(new Date(2026, 0, 5, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2026-01-05');
});
