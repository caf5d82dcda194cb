import { CASH_FLOW_CLASSES, type CashFlowClass } from '@domain/reports/definitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportRows } from '@/api/reports';
import { StatementRows, type StatementRow } from '@/components/reports/StatementCard';
import { useOpenRecords } from '@/components/reports/useOpenRecords';
import type { PanelProps } from '@/reports/definition';
import { getCashClassLabel } from '@/reports/rowLabels';
import { useIsWideLayout } from '@/theme';

export function CashStatement({ report, query, onExplain }: PanelProps<'cashflow'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const openRecords = useOpenRecords('cashflow', query);
  // The comparison period can have classes that this one lacks, and its column must add up too.
  const comparison = useReportRows('cashflow', {
    ...query,
    ...report.comparisonPeriod,
    groupBy: 'class',
  });
  const comparisonRows = comparison.isPlaceholderData ? undefined : comparison.data?.rows;

  function createBalanceRow(figure: 'openingBalance' | 'closingBalance'): StatementRow {
    return {
      key: figure,
      label: t(`reports.figures.${figure}`),
      amount: report.totals[figure],
      comparisonAmount: report.comparisonTotals[figure],
      isLevel: true,
      onPress: () => onExplain(figure),
    };
  }

  function createFlowRow(key: CashFlowClass): StatementRow {
    const label = getCashClassLabel(key, t);
    return {
      key,
      label,
      amount: report.statement.find((line) => line.cashClass === key)?.amount ?? 0,
      comparisonAmount:
        comparisonRows && (comparisonRows.find((row) => row.key === key)?.netCashFlow ?? 0),
      isLevel: false,
      onPress: () => openRecords({ groupBy: 'class', key, title: label, figure: 'netCashFlow' }),
    };
  }

  const flowRows = CASH_FLOW_CLASSES.map(createFlowRow).filter(
    (row) => row.amount !== 0 || (isWide && row.comparisonAmount),
  );
  const rows = [
    createBalanceRow('openingBalance'),
    ...flowRows,
    createBalanceRow('closingBalance'),
  ];
  return <StatementRows rows={rows} report={report} />;
}
