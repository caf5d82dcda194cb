import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeBadge, SparkBars } from '@/components/charts';
import { FittedText, GradientCard, Row, Stack, Text } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

import { CHART_DAY_COUNT, listDailySales } from './dailySales';
import type { HomeScope } from './useBranchRecords';

const TODAY_INDEX = CHART_DAY_COUNT - 1;
const DAYS_PER_WEEK = 7;

export function SalesCard({ branchIds }: HomeScope): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWideLayout();
  const today = useToday();
  const sales = useTable('sale');
  const [selectedIndex, setSelectedIndex] = useState(TODAY_INDEX);
  const days = useMemo(
    () => listDailySales((date) => sales.listBy('businessDate', date), branchIds, today),
    [sales, branchIds, today],
  );
  const day = days[selectedIndex];
  const weekEarlier = days[selectedIndex - DAYS_PER_WEEK];
  if (!day) return null;

  const isToday = selectedIndex === TODAY_INDEX;
  const title = isToday
    ? t('dashboard.sales.today')
    : t('dashboard.sales.onDate', { date: format.date(day.date, 'weekdayDayMonth') });
  const comparisonLabel = isToday
    ? t('dashboard.sales.lastWeekday', { weekday: format.date(today, 'weekday') })
    : t('dashboard.sales.weekBefore');

  return (
    <GradientCard gap="md">
      <Stack gap="none" role="group" aria-label={title}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label" weight="regular" tone="muted">
            {title}
          </Text>
          {weekEarlier && (
            <ChangeBadge
              value={day.total}
              comparisonValue={weekEarlier.total}
              comparisonLabel={comparisonLabel}
            />
          )}
        </Row>
        <FittedText variant="display">{format.money(day.total)}</FittedText>
        <Text variant="caption" tone="muted">
          {t('dashboard.sales.transactions', { count: day.transactionCount })}
        </Text>
      </Stack>
      <SparkBars
        label={t('dashboard.sales.chart')}
        values={days.map(({ total }) => total)}
        height={isWide ? 120 : 48}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </GradientCard>
  );
}
