import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

export function Badge({ label, tone = 'brand', icon, solid }: BadgeProps): ReactElement {
  const textTone = solid ? 'inverse' : tone;
  const backgroundColor = solid ? tones[tone].text : tones[tone].tint;

  // The outer row keeps the badge from stretching across a column.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} tone={textTone} />}
        <Text variant="badge" tone={textTone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
