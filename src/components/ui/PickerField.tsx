import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { getInputBoxStyle, inputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  valueText: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, warning, error } = fieldProps;
  const isClearable = onClear !== undefined && Boolean(valueText) && !disabled;

  return (
    <Field {...fieldProps}>
      <View style={getInputBoxStyle({ warning, error, disabled })}>
        <Touchable
          aria-label={valueText ? `${label}: ${valueText}` : label}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.target}
        >
          <Text flex tone={valueText ? 'default' : 'muted'} numberOfLines={2}>
            {valueText || (placeholder ?? t('common.choose'))}
          </Text>
          {!isClearable && <Icon name={icon} size={18} tone="muted" />}
        </Touchable>
        {isClearable && (
          <View style={inputStyles.endButton}>
            <IconButton
              variant="plain"
              tone="muted"
              icon="close-circle"
              label={t('common.clearField', { label })}
              onPress={onClear}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
