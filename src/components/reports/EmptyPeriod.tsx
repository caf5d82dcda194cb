import type { ReportName } from '@domain/reports/definitions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '@/components/ui';
import { REPORT_ICONS } from '@/reports/definition';

import { PeriodSheet } from './PeriodSheet';

/** Where each report's first record is made. */
const SOURCE_ROUTES = {
  sales: 'Sell',
  cashflow: 'Sell',
  'doctor-fees': 'Staff',
  stock: 'Stock',
  profit: 'Sell',
} as const;

export function EmptyPeriod({ name }: { name: ReportName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const sourceRoute = SOURCE_ROUTES[name];

  return (
    <Card padding="none">
      <EmptyState
        icon={REPORT_ICONS[name]}
        title={t(`reports.empty.titles.${name}`)}
        message={t('reports.empty.message')}
        action={{
          label: t('reports.empty.changePeriod'),
          icon: 'calendar-outline',
          onPress: () => setIsPeriodOpen(true),
        }}
        secondaryAction={{
          label: t(`reports.empty.actions.${sourceRoute}`),
          onPress: () => navigation.navigate(sourceRoute),
        }}
      />
      {isPeriodOpen && <PeriodSheet onClose={() => setIsPeriodOpen(false)} />}
    </Card>
  );
}
