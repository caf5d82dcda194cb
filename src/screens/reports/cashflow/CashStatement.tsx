import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportRows } from '@/api/reports';
import { StatementRows, type StatementRow } from '@/components/reports/StatementCard';
import { useOpenRecords } from '@/components/reports/useOpenRecords';
import type { PanelProps } from '@/reports/definition';
import { getCashClassLabel } from '@/reports/rowLabels';

export function CashStatement({ report, query, onExplain }: PanelProps<'cashflow'>): ReactElement {
  const { t } = useTranslation();
  const openRecords = useOpenRecords('cashflow', query);
  const classRows = useReportRows('cashflow', { ...query, groupBy: 'class' }).data?.rows;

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

  const flowRows = report.statement.map(({ cashClass, amount }) => {
    const label = getCashClassLabel(cashClass, t);
    return {
      key: cashClass,
      label,
      amount,
      comparisonAmount:
        classRows?.find((row) => row.key === cashClass)?.comparisonValue ?? undefined,
      isLevel: false,
      onPress: () =>
        openRecords({ groupBy: 'class', key: cashClass, title: label, figure: 'netCashFlow' }),
    };
  });
  const rows = [
    createBalanceRow('openingBalance'),
    ...flowRows,
    createBalanceRow('closingBalance'),
  ];
  return <StatementRows rows={rows} report={report} />;
}
