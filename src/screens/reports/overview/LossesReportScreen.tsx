import { calculatePercent } from '@domain/reports/ratios';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReconciliation, useReport, useReportRows, type Reports } from '@/api/reports';
import { FigureChange } from '@/components/reports/FigureChange';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { ResultView } from '@/components/reports/ResultView';
import { useOpenRecords } from '@/components/reports/useOpenRecords';
import { Grid, ListCard, ListRow, SectionHeader, SkeletonList, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useReportFilters } from '@/reports/useReportFilters';

import { CheckList } from '../reconciliation/CheckList';

const LOSS_CHECKS = ['unbilledCharges', 'numberGaps', 'rejectedSales', 'flaggedSales'];
const SALES_LOSSES = [
  { figure: 'discounts', icon: 'pricetag-outline' },
  { figure: 'returns', icon: 'arrow-undo-outline' },
] as const;

/** Gathers, from the other reports, each way in which money is given away or goes missing. */
export function LossesReportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const query = useReportFilters();
  const sales = useReport('sales', query);
  const profit = useReport('profit', query);
  const belowCostCount = useReportRows('sales', { ...query, groupBy: 'belowCost', limit: 1 }).data
    ?.rowCount;
  const reconciliation = useReconciliation(query);
  const openProfitRecords = useOpenRecords('profit', query);

  function renderSalesLosses(report: Reports['sales']): ReactElement {
    return (
      <ListCard>
        {SALES_LOSSES.map(({ figure, icon }) => {
          const share = calculatePercent(report.totals[figure], report.totals.grossSales) ?? 0;
          return (
            <ListRow
              key={figure}
              icon={icon}
              tone="warning"
              title={t(`reports.figures.${figure}`)}
              subtitle={t('reports.losses.shareOfSales', { share: format.percent(share) })}
              value={format.amount(report.totals[figure])}
              trailing={<FigureChange figure={figure} report={report} />}
              onPress={() => navigation.navigate('SalesReport', { view: figure })}
            />
          );
        })}
        <ListRow
          icon="trending-down-outline"
          tone="warning"
          title={t('reports.views.belowCost')}
          value={
            belowCostCount === undefined ? '' : t('reports.losses.items', { count: belowCostCount })
          }
          onPress={() => navigation.navigate('SalesReport', { view: 'belowCost' })}
        />
      </ListCard>
    );
  }

  function renderMissing(report: Reports['profit']): ReactElement {
    const { drawerDifference, stockLosses } = report.totals;
    return (
      <ListCard>
        <ListRow
          icon="cash-outline"
          tone="error"
          title={t('reports.figures.drawerDifference')}
          subtitle={t('reports.losses.drawer')}
          value={format.amount(drawerDifference, { signed: true })}
          valueTone={drawerDifference < 0 ? 'error' : 'default'}
          onPress={() => navigation.navigate('CashFlowReport', { view: 'shifts' })}
        />
        <ListRow
          icon="cube-outline"
          tone="error"
          title={t('reports.figures.stockLosses')}
          subtitle={t('reports.losses.stock')}
          value={format.amount(stockLosses)}
          trailing={<FigureChange figure="stockLosses" report={report} />}
          onPress={() => openProfitRecords({ figure: 'stockLosses' })}
        />
      </ListCard>
    );
  }

  return (
    <ReportFrame title={t('reports.titles.losses')}>
      <Grid columns={1} wideColumns={2}>
        <Stack>
          <SectionHeader title={t('reports.losses.missing')} />
          <ResultView hasOfflineNotice result={profit} skeleton={<SkeletonList rowCount={2} />}>
            {renderMissing}
          </ResultView>
          <SectionHeader title={t('reports.losses.givenAway')} />
          <ResultView result={sales} skeleton={<SkeletonList rowCount={3} />}>
            {renderSalesLosses}
          </ResultView>
        </Stack>
        <Stack>
          <SectionHeader title={t('reports.losses.uncollected')} />
          <ResultView result={reconciliation} skeleton={<SkeletonList rowCount={4} />}>
            {({ checks }) => (
              <CheckList checks={checks.filter(({ name }) => LOSS_CHECKS.includes(name))} />
            )}
          </ResultView>
        </Stack>
      </Grid>
    </ReportFrame>
  );
}
