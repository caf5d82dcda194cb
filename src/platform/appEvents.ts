import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Unsubscribe } from './types';

/** Calls `listener` when the app or its browser tab becomes visible again. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls `listener` when the device joins or leaves a network. The server may still be down. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
  return () => subscription.remove();
}
