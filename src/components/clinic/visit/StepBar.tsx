import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing, useIsWideLayout } from '@/theme';

import { STEPS, type Step } from './steps';

interface StepBarProps {
  step: Step;
  onSelect: (step: Step) => void;
}

export function StepBar({ step, onSelect }: StepBarProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();

  return (
    <Row role="tablist" gap="xs" align="stretch" style={!isWide && styles.compact}>
      {STEPS.map((candidate, index) => (
        <Touchable
          key={candidate}
          role="tab"
          aria-label={t(`clinic.steps.${candidate}`)}
          aria-selected={candidate === step}
          onPress={() => onSelect(candidate)}
          style={styles.target}
        >
          <View style={[styles.segment, index <= STEPS.indexOf(step) && styles.reached]} />
          {isWide && (
            <Text variant="caption" tone={candidate === step ? 'brand' : 'muted'} numberOfLines={1}>
              {t(`clinic.steps.${candidate}`)}
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target around a thin bar.
  compact: { marginVertical: -spacing.md },
  target: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
  segment: { height: 6, borderRadius: radii.pill, backgroundColor: colors.tint },
  reached: { backgroundColor: colors.primary },
});
