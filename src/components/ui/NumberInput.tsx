import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { fonts } from '@/theme';

import { TextField, type TextFieldProps } from './TextField';

// Each platform has its own name for a keypad with a minus key.
const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'kind'> {
  value: number | null | undefined;
  /** `value` is null for empty and for malformed text; `isMalformed` tells them apart. */
  onChange: (value: number | null, isMalformed: boolean) => void;
  /** Shows a keyboard that has a minus key, and accepts negative numbers. */
  allowNegative?: boolean;
}

interface NumberInputProps extends NumberFieldProps {
  maxDecimals: number;
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

/** Keeps the text as it was typed until the field loses focus or `value` is changed from outside. */
export function NumberInput({
  value,
  onChange,
  onBlur,
  error,
  allowNegative,
  maxDecimals,
  parseText,
  formatValue,
  ...textFieldProps
}: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ text: string; value: number | null } | null>(null);
  const [isMalformedShown, setIsMalformedShown] = useState(false);

  // null, NaN and 0 compare equal, so a parent may store an empty field as 0.
  const activeDraft = draft && (draft.value || 0) === (value || 0) ? draft : null;
  const valueText = typeof value === 'number' && !Number.isNaN(value) ? formatValue(value) : '';
  const malformedMessage =
    maxDecimals === 0 ? t('validation.integer') : t('validation.decimal', { maxDecimals });

  function handleChange(text: string): void {
    const parsedValue = parseText(text);
    const nextValue =
      parsedValue !== null && parsedValue < 0 && !allowNegative ? null : parsedValue;
    setDraft({ text, value: nextValue });
    setIsMalformedShown(false);
    onChange(nextValue, nextValue === null && text.trim() !== '');
  }

  function handleBlur(): void {
    if (activeDraft?.value === null && activeDraft.text.trim() !== '') {
      setIsMalformedShown(true);
    } else {
      setDraft(null);
    }
    onBlur?.();
  }

  function getMalformedError(): string | undefined {
    if (!isMalformedShown || !activeDraft) {
      return undefined;
    }
    const isOnlyNegative = parseText(activeDraft.text) !== null;
    return isOnlyNegative ? t('validation.min', { limit: 0 }) : malformedMessage;
  }

  const keypad = maxDecimals === 0 ? 'number-pad' : 'decimal-pad';
  return (
    <TextField
      selectTextOnFocus
      keyboardType={allowNegative ? SIGNED_KEYPAD : keypad}
      style={{ fontFamily: fonts.medium }}
      {...textFieldProps}
      value={activeDraft ? activeDraft.text : valueText}
      error={getMalformedError() ?? error}
      onChange={handleChange}
      onBlur={handleBlur}
    />
  );
}
