import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing, tones } from '@/theme';

const COLLAPSED_LINE_COUNT = 3;

/** A long text is cut off until it is tapped, so that it can stay above a scrolling form. */
export function PatientAlerts({ alerts }: { alerts: string }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts === '') return null;

  return (
    <Touchable
      aria-expanded={isExpanded}
      hitSlop={spacing.md}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.alerts}
    >
      <Icon name="warning-outline" size={16} tone="error" />
      <Text
        variant="caption"
        weight="bold"
        tone="error"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        style={styles.text}
      >
        {alerts}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  alerts: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: tones.error.tint,
  },
  text: { flexShrink: 1 },
});
