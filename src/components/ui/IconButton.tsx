import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useToneColor, type TextTone } from './Text';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not drawn. */
  label: string;
  onPress: () => unknown;
  variant?: 'outline' | 'primary' | 'plain';
  tone?: TextTone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  tone = 'default',
  disabled,
}: IconButtonProps): ReactElement {
  const { isPending, run } = usePendingAction(onPress);
  const color = useToneColor(variant === 'primary' ? 'inverse' : tone);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={() => void run()}
      style={[styles.button, styles[variant]]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: { backgroundColor: colors.transparent },
});
