import type { ReportName } from '@domain/reports/definitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DataTable,
  KeyValueRow,
  ListCard,
  Text,
  type DataColumn,
  type TextTone,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import type { PanelProps } from '@/reports/definition';
import { BLANK_VALUE, FIGURES } from '@/reports/figures';
import { formatPeriod } from '@/reports/periodLabels';
import { isLevel, listStatementAmounts, type StatementLine } from '@/reports/statements';
import { useIsWideLayout } from '@/theme';

import type { ComparedReport } from './HeadlineFigure';
import { useOpenRecords } from './useOpenRecords';

export interface StatementRow {
  key: string;
  label: string;
  amount: number;
  comparisonAmount?: number;
  /** A balance or a total, as opposed to a change. */
  isLevel: boolean;
  onPress: () => void;
}

interface StatementRowsProps {
  rows: readonly StatementRow[];
  report: Pick<ComparedReport, 'period' | 'comparisonPeriod'>;
}

function getAmountTone({ amount, isLevel }: StatementRow): TextTone {
  if (isLevel) return amount < 0 ? 'error' : 'default';
  return amount > 0 ? 'success' : 'default';
}

/** A statement as a list on a phone, and beside the comparison period in the wide layout. */
export function StatementRows({ rows, report }: StatementRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWideLayout();

  function formatAmount(row: StatementRow, amount: number | undefined): string {
    return amount === undefined ? BLANK_VALUE : format.amount(amount, { signed: !row.isLevel });
  }

  function formatChange({ amount, comparisonAmount }: StatementRow): string {
    if (comparisonAmount === undefined) return BLANK_VALUE;
    return format.amount(amount - comparisonAmount, { signed: true });
  }

  if (!isWide) {
    return (
      <ListCard>
        {rows.map((row) => (
          <KeyValueRow
            key={row.key}
            label={row.label}
            value={formatAmount(row, row.amount)}
            valueTone={getAmountTone(row)}
            emphasis={row.isLevel ? 'strong' : 'normal'}
            onPress={row.onPress}
          />
        ))}
      </ListCard>
    );
  }

  const columns: DataColumn<StatementRow>[] = [
    {
      key: 'label',
      title: t('reports.views.statement'),
      flex: 3,
      renderCell: (row) => <Text weight={row.isLevel ? 'bold' : 'regular'}>{row.label}</Text>,
    },
    {
      key: 'amount',
      title: formatPeriod(format, report.period),
      numeric: true,
      renderCell: (row) => (
        <Text weight={row.isLevel ? 'bold' : 'medium'} tone={getAmountTone(row)}>
          {formatAmount(row, row.amount)}
        </Text>
      ),
    },
    {
      key: 'comparisonAmount',
      title: formatPeriod(format, report.comparisonPeriod),
      numeric: true,
      renderCell: (row) => <Text tone="muted">{formatAmount(row, row.comparisonAmount)}</Text>,
    },
    { key: 'change', title: t('reports.rows.change'), numeric: true, renderCell: formatChange },
  ];
  return (
    <DataTable
      label={t('reports.views.statement')}
      columns={columns}
      rows={rows}
      getKey={(row) => row.key}
      onRowPress={(row) => row.onPress()}
    />
  );
}

interface StatementCardProps extends PanelProps<ReportName> {
  name: ReportName;
  lines: readonly StatementLine[];
}

/** A sum opens its records, and a balance its definition. */
export function StatementCard({
  name,
  lines,
  report,
  query,
  onExplain,
}: StatementCardProps): ReactElement {
  const { t } = useTranslation();
  const openRecords = useOpenRecords(name, query);

  const rows = listStatementAmounts(lines, report.totals, report.comparisonTotals).map((line) => ({
    key: line.figure,
    label: t(`reports.figures.${line.figure}`),
    amount: line.amount,
    comparisonAmount: line.comparisonAmount,
    isLevel: isLevel(line),
    onPress: () =>
      FIGURES[line.figure].hasRecords
        ? openRecords({ figure: line.figure })
        : onExplain(line.figure),
  }));
  return <StatementRows rows={rows} report={report} />;
}
