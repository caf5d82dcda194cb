import Big from 'big.js';

import type { Language } from './languages';

const GROUP_SEPARATORS: Record<Language, string> = { en: ',', id: '.' };
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const DECIMAL_PARTS = /^(.*?)(?:([.,])(\d*))?$/;

/** Returns unsigned `text` as plain decimal notation (`1234.5`), or null if it is malformed. */
function normalizeDigits(text: string, language: Language, maxDecimals: number): string | null {
  const grouping = GROUPED_INTEGER.exec(text);
  if (grouping) {
    // `1.250` is ambiguous. It is an integer if the language groups with that separator, or if
    // it cannot be a decimal.
    const [, separator, repeatedGroup] = grouping;
    if (separator === GROUP_SEPARATORS[language] || repeatedGroup || maxDecimals === 0) {
      return text.replace(/[.,]/g, '');
    }
  }

  const [, integer = '', separator, fraction = ''] = DECIMAL_PARTS.exec(text) ?? [];
  const isGrouped = GROUPED_INTEGER.test(integer) && !integer.includes(separator ?? '.');
  const isIntegerValid = isGrouped || /^\d*$/.test(integer);
  if (!isIntegerValid || integer + fraction === '' || fraction.length > maxDecimals) {
    return null;
  }
  return `0${integer.replace(/[.,]/g, '')}.${fraction}0`;
}

/**
 * Parses typed text. Either `.` or `,` is accepted as the decimal separator, because a phone's
 * keypad follows its region and not the app's language. Returns null for empty or malformed text,
 * and for more than `maxDecimals` decimals.
 */
export function parseDecimal(text: string, language: Language, maxDecimals: number): number | null {
  const compactText = text.replace(/\s/g, '');
  const unsignedText = compactText.replace(/^[-−]/, '');
  const digits = normalizeDigits(unsignedText, language, maxDecimals);
  if (digits === null) {
    return null;
  }

  const magnitude = Number(digits);
  if (magnitude > Number.MAX_SAFE_INTEGER) {
    return null;
  }
  const isNegative = unsignedText !== compactText && magnitude > 0;
  return isNegative ? -magnitude : magnitude;
}

/** Parses text in major units and returns minor units. */
export function parseAmount(text: string, language: Language, exponent: number): number | null {
  const majorUnits = parseDecimal(text, language, exponent);
  return majorUnits === null ? null : new Big(majorUnits).times(10 ** exponent).toNumber();
}
