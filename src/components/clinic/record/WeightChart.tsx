import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts';
import { Card, SectionHeader } from '@/components/ui';
import { useFormat } from '@/i18n';

import type { VitalsReading } from './useVitalsHistory';

const CHART_HEIGHT = 120;

interface WeightChartProps {
  /** Oldest first. */
  readings: readonly VitalsReading[];
  action?: { label: string; onPress: () => void };
}

/** Draws nothing until there are two weights to compare. */
export function WeightChart({ readings, action }: WeightChartProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const weighings = readings.flatMap(({ createdAt, vitals: { weightKg } }) =>
    weightKg === null ? [] : [{ createdAt, weightKg }],
  );
  if (weighings.length < 2) return null;

  return (
    <Card gap="xs">
      <SectionHeader title={t('clinic.vitals.weightChart')} action={action} />
      <LineChart
        label={t('clinic.vitals.weightChart')}
        tone="clinic"
        height={CHART_HEIGHT}
        includeZero={false}
        points={weighings.map(({ createdAt, weightKg }) => ({
          label: format.date(createdAt, 'shortMonthYear'),
          title: format.date(createdAt),
          value: weightKg,
        }))}
        positions={weighings.map(({ createdAt }) => Date.parse(createdAt))}
        formatValue={(value) => `${format.quantity(value)} ${t('clinic.vitals.units.weightKg')}`}
        formatAxisValue={(value) => format.quantity(value)}
      />
    </Card>
  );
}
