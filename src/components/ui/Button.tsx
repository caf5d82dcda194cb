import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.textInverse },
  secondary: { backgroundColor: colors.tint, color: colors.text },
  ghost: { backgroundColor: colors.transparent, color: colors.primary },
  danger: { backgroundColor: tones.error.solid, color: colors.textInverse },
  dangerGhost: { backgroundColor: colors.transparent, color: tones.error.text },
};

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button shows progress and ignores taps until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  flex?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  flex,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const { isPending, run } = usePendingAction(onPress);
  const isBusy = loading || isPending;
  const isSmall = size === 'small';
  const { backgroundColor, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={loading ? undefined : () => void run()}
      style={[styles.button, isSmall && styles.small, flex && styles.flex, { backgroundColor }]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {!isBusy && icon && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
      <Text
        variant={isSmall ? 'label' : 'body'}
        weight="medium"
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  flex: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
