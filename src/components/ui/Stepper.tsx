import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { colors, radii } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Completes the buttons' labels: "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function changeBy(delta: number): void {
    const nextValue = new Big(value).plus(delta).toNumber();
    onChange(Math.min(Math.max(nextValue, min), max));
  }

  return (
    <View style={styles.container}>
      <View style={styles.stepper}>
        <IconButton
          variant="plain"
          tone="brand"
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => changeBy(-step)}
        />
        <Text weight="medium" align="center" aria-live="polite" style={styles.value}>
          {format.quantity(value)}
        </Text>
        <IconButton
          variant="plain"
          tone="brand"
          icon="add"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => changeBy(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 16 },
});
