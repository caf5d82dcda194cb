import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { restoreLanguage } from '@/i18n';
import { fontAssets } from '@/theme';

/** Returns true once the fonts and the stored language have loaded or failed to load. */
export function useUiResources(): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [isLanguageRestored, setIsLanguageRestored] = useState(false);

  useEffect(() => {
    void restoreLanguage().finally(() => setIsLanguageRestored(true));
  }, []);

  return (areFontsLoaded || fontError !== null) && isLanguageRestored;
}
