import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the host that served the bundle, which a phone reaches by its LAN address. */
export function getDevApiUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}
