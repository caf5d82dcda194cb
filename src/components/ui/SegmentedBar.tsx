import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

interface SegmentedBarProps {
  segments: readonly { value: number; color: string }[];
}

/** Shares of a whole. It is decorative, so the figures must also appear as text. */
export function SegmentedBar({ segments }: SegmentedBarProps): ReactElement {
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const total = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);

  return (
    <View aria-hidden style={[styles.bar, total === 0 && styles.empty]}>
      {visibleSegments.map(({ value, color }, index) => (
        <View key={index} style={{ flex: value / total, minWidth: 3, backgroundColor: color }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  empty: { backgroundColor: colors.divider },
});
