import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors, fonts, sizes } from '@/theme';

import type { DateTimeInputProps } from './DateTimeFieldProps';
import { Field } from './Field';
import { getInputBoxStyle } from './inputStyles';

// Without a maximum, browsers accept six-digit years.
const LATEST_DATE = '9999-12-31';

export function DateTimeInput({
  mode,
  value,
  onChange,
  onClear,
  min,
  max = mode === 'date' ? LATEST_DATE : undefined,
  disabled,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  // While the input has focus it can hold an incomplete value, which the parent never receives.
  const [draft, setDraft] = useState<string | null>(null);
  const { label, warning, error } = fieldProps;

  function handleChange(input: HTMLInputElement): void {
    setDraft(input.value);
    // A year passes through 0002, 0020 and 0202 while it is typed.
    const isYearIncomplete = mode === 'date' && input.value.startsWith('0');
    if (input.value === '') {
      onClear?.();
    } else if (input.validity.valid && !isYearIncomplete) {
      onChange(input.value);
    }
  }

  return (
    <Field {...fieldProps}>
      <View style={getInputBoxStyle({ isFocused: draft !== null, warning, error, disabled })}>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={draft ?? value ?? ''}
          min={min}
          max={max}
          disabled={disabled}
          onChange={(event) => handleChange(event.target)}
          onFocus={() => setDraft(value ?? '')}
          onBlur={() => setDraft(null)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.input - 2,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: colors.transparent,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
};
