import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { RowInsetContext } from './RowInsetContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the track is drawn here: a nested Switch would be a second control. */
export function SwitchField({
  label,
  hint,
  value = false,
  onChange,
  disabled,
}: SwitchFieldProps): ReactElement {
  const inset = use(RowInsetContext);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, { paddingHorizontal: inset }]}
    >
      <View style={styles.texts}>
        <Text weight="medium">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.surface },
});
