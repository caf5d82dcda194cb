import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  /** Without a label the bar is decorative. */
  label?: string;
}

export function ProgressBar({ value, tone = 'brand', label }: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(value || 0, 0), 1) * 100;

  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.pill },
});
