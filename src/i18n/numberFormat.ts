import type { Language } from './languages';

export interface MoneyOptions {
  /** Prefixes positive values with `+`. */
  signed?: boolean;
  /** Abbreviates thousands and above: `231.2M`. */
  compact?: boolean;
}

export interface NumberFormat {
  currencySymbol: string;
  currencyExponent: number;
  /** Minor units with the currency symbol: `Rp 11,840,200`. */
  money(minorUnits: number, options?: MoneyOptions): string;
  /** Minor units without the currency symbol: `11,840,200`. */
  amount(minorUnits: number, options?: MoneyOptions): string;
  /** A count or a quantity: `1,250.5`. */
  quantity(value: number, options?: { signed?: boolean; maxDecimals?: number }): string;
  /** Percentage points: 8.4 gives `8.4%`. */
  percent(value: number, options?: { signed?: boolean; maxDecimals?: number }): string;
}

// Hermes on iOS has no compact notation.
const COMPACT_SUFFIXES: Record<Language, string[]> = {
  en: ['', 'K', 'M', 'B', 'T'],
  id: ['', '\u00A0rb', '\u00A0jt', '\u00A0M', '\u00A0T'],
};

const intlFormats = new Map<string, Intl.NumberFormat>();

function formatDigits(value: number, language: Language, min: number, max: number): string {
  const cacheKey = `${language}:${min}:${max}`;
  let intlFormat = intlFormats.get(cacheKey);
  if (!intlFormat) {
    intlFormat = new Intl.NumberFormat(language, {
      minimumFractionDigits: min,
      maximumFractionDigits: max,
    });
    intlFormats.set(cacheKey, intlFormat);
  }
  return intlFormat.format(Math.abs(value));
}

function formatCompactDigits(value: number, language: Language): string {
  const suffixes = COMPACT_SUFFIXES[language];
  let scaledValue = Math.abs(value);
  let suffixIndex = 0;
  // 999.95 and above would round to "1,000" of the smaller unit.
  while (scaledValue >= 999.95 && suffixIndex < suffixes.length - 1) {
    scaledValue /= 1000;
    suffixIndex += 1;
  }
  return `${formatDigits(scaledValue, language, 0, 1)}${suffixes[suffixIndex]}`;
}

/** A value that was rounded to zero in `text` gets no sign. */
function prefixSign(text: string, value: number, signed = false): string {
  if (!/[1-9]/.test(text)) {
    return text;
  }
  if (value < 0) {
    return `−${text}`;
  }
  return signed ? `+${text}` : text;
}

function getCurrencySymbol(currency: string): string {
  // Hermes on iOS ignores narrowSymbol and would print the code.
  if (currency === 'IDR') {
    return 'Rp';
  }
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .format(0)
    .replace(/[\d.\s]/g, '');
}

export function createNumberFormat(
  language: Language,
  currency: string,
  currencyExponent: number,
): NumberFormat {
  const currencySymbol = getCurrencySymbol(currency);
  const currencyPrefix = /[a-z]$/i.test(currencySymbol)
    ? `${currencySymbol}\u00A0`
    : currencySymbol;

  function formatMinorUnits(minorUnits: number, prefix: string, options?: MoneyOptions): string {
    const majorUnits = minorUnits / 10 ** currencyExponent;
    const digits =
      options?.compact && Math.abs(majorUnits) >= 1000
        ? formatCompactDigits(majorUnits, language)
        : formatDigits(majorUnits, language, currencyExponent, currencyExponent);
    return prefixSign(prefix + digits, minorUnits, options?.signed);
  }

  return {
    currencySymbol,
    currencyExponent,
    money: (minorUnits, options) => formatMinorUnits(minorUnits, currencyPrefix, options),
    amount: (minorUnits, options) => formatMinorUnits(minorUnits, '', options),
    quantity: (value, { signed, maxDecimals = 3 } = {}) =>
      prefixSign(formatDigits(value, language, 0, maxDecimals), value, signed),
    percent: (value, { signed, maxDecimals = 1 } = {}) =>
      prefixSign(`${formatDigits(value, language, 0, maxDecimals)}%`, value, signed),
  };
}
