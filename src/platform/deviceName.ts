import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';

export function getDeviceName(): string {
  // Since iOS 16 the user's name for the device reads only "iPhone", so the model says more.
  const name = Platform.OS === 'ios' ? modelName : deviceName;
  return name ?? modelName ?? Platform.OS;
}
