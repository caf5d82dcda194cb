import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import { createDateFormat, type DateFormat } from './dateFormat';
import { useLanguage } from './i18n';
import type { Language } from './languages';
import { createNumberFormat, type NumberFormat } from './numberFormat';

export interface Format extends NumberFormat, DateFormat {
  language: Language;
}

interface FormatProviderProps {
  currency: string;
  currencyExponent: number;
  timeZone: string;
  children: ReactNode;
}

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({
  currency,
  currencyExponent,
  timeZone,
  children,
}: FormatProviderProps): ReactElement {
  const language = useLanguage();
  const format = useMemo(
    () => ({
      language,
      ...createNumberFormat(language, currency, currencyExponent),
      ...createDateFormat(language, timeZone),
    }),
    [language, currency, currencyExponent, timeZone],
  );

  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) {
    throw new Error('useFormat requires a FormatProvider ancestor');
  }
  return format;
}
