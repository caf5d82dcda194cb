import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressBar, Row, Text, Touchable, type TextTone } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

interface RankedRowProps {
  label: string;
  /** The row's percentage of the total. */
  share?: string;
  caption?: string;
  value: string;
  valueTone?: TextTone;
  /** From 0 to 1. */
  barValue?: number;
  barTone?: Tone;
  /** Drawn after the bar, in a column of fixed width so that the bars stay comparable. */
  change?: ReactElement;
  onPress?: () => void;
}

export function RankedRow({
  label,
  share,
  caption,
  value,
  valueTone,
  barValue,
  barTone,
  change,
  onPress,
}: RankedRowProps): ReactElement {
  const content = (
    <>
      <Row>
        <View style={styles.columns}>
          <Text weight="medium" numberOfLines={2} style={styles.label}>
            {label}
            {share && (
              <Text variant="caption" tone="muted">
                {`  ${share}`}
              </Text>
            )}
          </Text>
          <Text weight="medium" tone={valueTone}>
            {value}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      {caption ? (
        <Text variant="caption" tone="muted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      {barValue !== undefined && (
        <Row>
          <View style={styles.bar}>
            <ProgressBar value={barValue} tone={barTone} />
          </View>
          {change && <View style={styles.change}>{change}</View>}
        </Row>
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A value that leaves the label less than its flexBasis moves to the next line, unbroken.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  caption: { marginTop: -spacing.xs, marginBottom: 2 },
  bar: { flex: 1 },
  change: { minWidth: 52, alignItems: 'flex-end' },
});
