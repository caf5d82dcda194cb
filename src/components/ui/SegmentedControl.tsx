import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import type { ChipRowProps } from './ChipRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Omit<ChipRowProps<Value>, 'wrap'>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" align="center" tone={isSelected ? 'inverse' : 'default'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.tintLight },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
});
