import type { Period } from '@domain/reports/periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FittedText, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/i18n';
import { formatFigure, type FigureName } from '@/reports/figures';
import { formatComparisonPeriod } from '@/reports/periodLabels';

import { FigureChange, type ComparedTotals } from './FigureChange';

export interface ComparedReport extends ComparedTotals {
  period: Period;
  comparisonPeriod: Period;
}

interface HeadlineFigureProps {
  figure: FigureName;
  report: ComparedReport;
  label?: string;
  /** The default names the whole comparison period. */
  comparisonLabel?: string;
  /** What moved the figure most. */
  sentence?: string;
  icon?: 'information-circle-outline' | 'chevron-forward';
  onPress: (figure: FigureName) => void;
}

export function HeadlineFigure({
  figure,
  report,
  label,
  comparisonLabel,
  sentence,
  icon = 'information-circle-outline',
  onPress,
}: HeadlineFigureProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Stack gap="none">
      <Touchable testID="headline-figure" onPress={() => onPress(figure)}>
        <Row wrap gap="xs" justify="space-between">
          <Row gap="xs" style={styles.label}>
            <Text variant="label" weight="regular" tone="muted">
              {label ?? t(`reports.figures.${figure}`)}
            </Text>
            <Icon name={icon} size={14} tone="muted" />
          </Row>
          <FigureChange
            figure={figure}
            report={report}
            comparisonLabel={comparisonLabel ?? formatComparisonPeriod(format, report)}
          />
        </Row>
        <FittedText>{formatFigure(format, figure, report.totals[figure])}</FittedText>
      </Touchable>
      {sentence !== undefined && (
        <Text variant="label" weight="regular" tone="muted" style={styles.sentence}>
          {sentence}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: 22 },
  // Reserves the line while the sentence loads.
  sentence: { minHeight: 20 },
});
