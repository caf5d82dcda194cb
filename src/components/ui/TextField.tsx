import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, spacing } from '@/theme';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { getInputBoxStyle, inputStyles } from './inputStyles';
import { Text } from './Text';

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  password: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Selects the keyboard, capitalisation and autofill. */
  kind?: keyof typeof KIND_PROPS;
  prefix?: string;
  suffix?: string;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  warning,
  error,
  value,
  onChange,
  onBlur,
  kind = 'text',
  prefix,
  suffix,
  disabled,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} warning={warning} error={error}>
      <View style={getInputBoxStyle({ isFocused, warning, error, disabled })}>
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          secureTextEntry={kind === 'password' && !isRevealed}
          placeholderTextColor={colors.textMuted}
          {...KIND_PROPS[kind]}
          {...inputProps}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[inputStyles.text, inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <Text variant="caption" tone="muted">
            {suffix}
          </Text>
        ) : null}
        {kind === 'password' && (
          <View style={inputStyles.endButton}>
            <IconButton
              variant="plain"
              tone="muted"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? t('common.hideCharacters') : t('common.showCharacters')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 104,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
