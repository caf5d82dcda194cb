import { ApiError } from '@domain/errors';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button, UiProvider } from '.';

const timeoutError = new ApiError(0, 'timeout', 'request timed out');

function renderButton(onPress) {
  render(<Button label="Save" onPress={onPress} />, { wrapper: UiProvider });
  return screen.getByRole('button', { name: 'Save' });
}

it('ignores a second tap while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  const button = renderButton(onPress);

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a tap again after a failure', async () => {
  const onPress = jest.fn().mockRejectedValue(timeoutError);
  const button = renderButton(onPress);

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('words a failure for the user', async () => {
  fireEvent.press(renderButton(() => Promise.reject(timeoutError)));

  expect(
    await screen.findByText('The server took too long to answer. Please retry.'),
  ).toBeVisible();
});
