import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeadlineFigure } from '@/components/reports/HeadlineFigure';
import { TrendChart } from '@/components/reports/TrendChart';
import { useWording } from '@/components/reports/useWording';
import { Card, GradientCard, Row, SectionHeader, Text, Touchable } from '@/components/ui';
import type { PanelProps } from '@/reports/definition';
import { describeFees } from '@/reports/sentences';
import { sizes, useIsWideLayout } from '@/theme';

export function FeeTrend({ report, query }: PanelProps<'doctor-fees'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('reports.figures.accruedFees')} />
      <TrendChart
        name="doctor-fees"
        figure="accruedFees"
        tone="clinic"
        report={report}
        scope={query}
      />
    </Card>
  );
}

export function FeeHeadline({ report, query, onExplain }: PanelProps<'doctor-fees'>): ReactElement {
  const wording = useWording(report.period);
  const { t, format } = wording;
  const isWide = useIsWideLayout();
  const { period, totals } = report;
  const headline = (
    <HeadlineFigure
      figure="accruedFees"
      report={report}
      sentence={describeFees(report, wording)}
      onPress={onExplain}
    />
  );

  if (isWide) {
    return (
      <Card grow>
        {headline}
        <TrendChart
          name="doctor-fees"
          figure="accruedFees"
          tone="clinic"
          report={report}
          scope={query}
        />
      </Card>
    );
  }

  const balances = [
    {
      figure: 'openingPayable',
      label: t('reports.fees.owedOn', { date: format.date(period.from, 'dayMonth') }),
    },
    { figure: 'paidFees', label: t('reports.figures.paidFees') },
    {
      figure: 'closingPayable',
      label: t('reports.fees.owedOn', { date: format.date(period.to, 'dayMonth') }),
    },
  ] as const;
  return (
    <GradientCard gap="sm">
      {headline}
      <Row wrap justify="space-between">
        {balances.map(({ figure, label }) => (
          <Touchable key={figure} onPress={() => onExplain(figure)} style={styles.balance}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text weight="medium">{format.amount(totals[figure])}</Text>
          </Touchable>
        ))}
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  balance: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
});
