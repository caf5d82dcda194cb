export const LANGUAGES = ['en', 'id'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself, so these are not translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  id: 'Bahasa Indonesia',
};

/** Returns `code` if it is a supported language, else English. */
export function resolveLanguage(code: string | null | undefined): Language {
  return LANGUAGES.find((language) => language === code) ?? 'en';
}
