import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid, ListCard, ListRow } from '@/components/ui';
import { useIsWideLayout } from '@/theme';

const QUESTIONS = [
  { name: 'profit', icon: 'pie-chart-outline', tone: 'success', route: 'ProfitReport' },
  { name: 'cash', icon: 'wallet-outline', tone: 'info', route: 'CashFlowReport' },
  {
    name: 'movers',
    icon: 'trending-up-outline',
    tone: 'brand',
    route: 'SalesReport',
    view: 'movers',
  },
  {
    name: 'earners',
    icon: 'trophy-outline',
    tone: 'grooming',
    route: 'ProfitReport',
    view: 'earners',
  },
  { name: 'fees', icon: 'medkit-outline', tone: 'clinic', route: 'DoctorFeeReport' },
  { name: 'stock', icon: 'cube-outline', tone: 'hotel', route: 'StockReport' },
  { name: 'leaks', icon: 'water-outline', tone: 'error', route: 'LossesReport' },
  { name: 'checks', icon: 'shield-checkmark-outline', tone: 'neutral', route: 'Reconciliation' },
] as const;

/** What an Owner asks of the reports, each leading to its answer. */
export function QuestionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();

  function openAnswer(question: (typeof QUESTIONS)[number]): void {
    if ('view' in question) {
      navigation.navigate(question.route, { view: question.view });
    } else {
      navigation.navigate(question.route);
    }
  }

  const rows = QUESTIONS.map((question) => (
    <ListRow
      key={question.name}
      icon={question.icon}
      tone={question.tone}
      title={t(`reports.questions.${question.name}`)}
      subtitle={t(`reports.answers.${question.name}`)}
      onPress={() => openAnswer(question)}
    />
  ));

  if (!isWide) return <ListCard>{rows}</ListCard>;
  return (
    <Grid>
      <ListCard>{rows.slice(0, rows.length / 2)}</ListCard>
      <ListCard>{rows.slice(rows.length / 2)}</ListCard>
    </Grid>
  );
}
