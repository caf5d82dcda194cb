import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { en } from './en';
import { id } from './id';
import { resolveLanguage, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_STORAGE_KEY = 'language';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, id: { translation: id } },
  lng: resolveLanguage(getLocales()[0]?.languageCode),
  fallbackLng: 'en',
  initAsync: false,
  // React escapes rendered text. Code that builds HTML must escape translations itself.
  interpolation: { escapeValue: false },
});

export async function changeLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY);
  if (storedLanguage !== null) {
    await i18n.changeLanguage(resolveLanguage(storedLanguage));
  }
}

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
