import { REPORT_NAMES, REPORT_PERMISSIONS, type ReportName } from '@domain/reports/definitions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverview, useReport } from '@/api/reports';
import { HeadlineFigure } from '@/components/reports/HeadlineFigure';
import { ReconciliationLine } from '@/components/reports/ReconciliationLine';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { ResultView } from '@/components/reports/ResultView';
import { Button, Card, Grid, SectionHeader, SkeletonCard } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { REPORT_ICONS, REPORT_ROUTES } from '@/reports/definition';
import { useReportFilters } from '@/reports/useReportFilters';

import { OverviewFigures } from './OverviewFigures';
import { QuestionList } from './QuestionList';

const HEADLINE_FIGURES = {
  sales: 'netSales',
  cashflow: 'netCashFlow',
  'doctor-fees': 'accruedFees',
  stock: 'closingValue',
  profit: 'netProfit',
} as const;

function OwnerOverview(): ReactElement {
  const { t } = useTranslation();
  const query = useReportFilters();
  const result = useOverview(query);

  return (
    <ReportFrame title={t('navigation.destinations.Reports')} exportName="month-end">
      <ResultView hasOfflineNotice result={result} skeleton={<ReportSkeleton hasRows={false} />}>
        {(overview) => <OverviewFigures overview={overview} />}
      </ResultView>
      {result.data && <ReconciliationLine scope={query} />}
      <SectionHeader title={t('reports.overview.questions')} />
      <QuestionList />
    </ReportFrame>
  );
}

function ReportPreview({ name }: { name: ReportName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useReport(name, useReportFilters());
  const openReport = () => navigation.navigate(REPORT_ROUTES[name]);

  return (
    <ResultView hasOfflineNotice result={result} skeleton={<SkeletonCard bodyHeight={48} />}>
      {(report) => (
        <Card>
          <HeadlineFigure
            figure={HEADLINE_FIGURES[name]}
            report={report}
            icon="chevron-forward"
            onPress={openReport}
          />
          <Button
            variant="secondary"
            icon={REPORT_ICONS[name]}
            label={t('reports.overview.open', { title: t(`reports.titles.${name}`).toLowerCase() })}
            onPress={openReport}
          />
        </Card>
      )}
    </ResultView>
  );
}

/** The Owner's overview, or the reports that another role may read. */
export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  if (can(REPORT_PERMISSIONS.overview)) return <OwnerOverview />;

  return (
    <ReportFrame title={t('navigation.destinations.Reports')}>
      <Grid columns={1} wideColumns={2}>
        {REPORT_NAMES.filter((name) => can(REPORT_PERMISSIONS[name])).map((name) => (
          <ReportPreview key={name} name={name} />
        ))}
      </Grid>
    </ReportFrame>
  );
}
