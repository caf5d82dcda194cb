import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children' | 'style'> {
  filled?: boolean;
  children: ReactNode;
}

/** The outline of Chip and FilterPill: drawn 36 high inside a 44-point touch target. */
export function Pill({ filled, children, ...touchableProps }: PillProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.pill, filled && styles.filled]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
});
