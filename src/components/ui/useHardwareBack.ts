import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back call `onBack`, in place of leaving the screen, while the screen is focused. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const isFocused = navigation?.isFocused() ?? true;
      if (isFocused) onBack();
      return isFocused;
    });
    return () => subscription.remove();
  }, [navigation, onBack]);
}
