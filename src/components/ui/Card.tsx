import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing, type Spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  padding?: Spacing;
  selected?: boolean;
  /** Fills the height of a Grid cell or a column. */
  grow?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  gap = 'md',
  padding = 'lg',
  selected,
  grow,
  onPress,
  'aria-label': ariaLabel,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    { gap: spacing[gap], padding: spacing[padding] },
    selected && styles.selected,
    grow && styles.grow,
    style,
  ];

  if (onPress) {
    return (
      <Touchable aria-label={ariaLabel} current={selected} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View role={ariaLabel ? 'group' : undefined} aria-label={ariaLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.card,
  },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  grow: { flexGrow: 1 },
});
