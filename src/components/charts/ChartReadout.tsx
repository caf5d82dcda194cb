import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/theme';

interface ChartReadoutProps {
  title: string;
  value: string;
  legend?: ReactNode;
  onPress?: () => void;
}

/** The selected value of a chart, below it. */
export function ChartReadout({ title, value, legend, onPress }: ChartReadoutProps): ReactElement {
  const text = (
    <Text variant="caption" weight="bold" aria-live="polite" style={styles.text}>
      {`${title} · ${value}`}
    </Text>
  );

  return (
    <Row wrap gap="xs" justify="space-between">
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.button}>
          {text}
          <Icon name="chevron-forward" size={12} tone="brand" />
        </Touchable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      {legend}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  // The negative margin keeps a full touch target without making the line taller.
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
