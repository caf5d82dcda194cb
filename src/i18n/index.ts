export type { DateInput, DateStyle } from './dateFormat';
export { useErrorMessage } from './errorMessage';
export { FormatProvider, useFormat, type Format } from './FormatProvider';
export { changeLanguage, i18n, restoreLanguage, useLanguage } from './i18n';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
export type { MoneyOptions } from './numberFormat';
export { parseAmount, parseDecimal } from './parseNumber';
export { translateCustomIssue, translateIssue } from './validationMessage';
