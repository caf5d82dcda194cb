import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { Screen, UiProvider } from '.';

it("calls onBack on Android's Back", () => {
  const onBack = jest.fn();
  render(<Screen title="Import" onBack={onBack} />, { wrapper: UiProvider });

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(onBack).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
