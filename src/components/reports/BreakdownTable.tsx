import type { ReactElement } from 'react';

import type { ReportRow } from '@/api/reports';
import { DataTable, Stack, Text, type DataColumn } from '@/components/ui';
import { formatFigure, type FigureName } from '@/reports/figures';
import { getRowLabel, hasFigure } from '@/reports/rowLabels';
import { getLabelSortField, type RowSort } from '@/reports/rowSort';

import type { RowListProps } from './RankedRows';
import { RowChange } from './RowChange';

interface BreakdownTableProps extends RowListProps {
  title: string;
  figures: readonly FigureName[];
  sort: RowSort;
  onSortChange: (sort: RowSort) => void;
}

const LABEL_WIDTH = 170;
const CHANGE_WIDTH = 84;
const MIN_FIGURE_WIDTH = 96;
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 18;

export function BreakdownTable({
  title,
  breakdown,
  rows,
  figures,
  figure: emphasisedFigure,
  totals,
  wording,
  sort,
  onSortChange,
  getRowLink,
}: BreakdownTableProps): ReactElement {
  const { t, format } = wording;
  const labelField = getLabelSortField(breakdown);

  function renderLabel(row: ReportRow): ReactElement {
    const detail = breakdown.getDetail?.(row, wording);
    return (
      <Stack gap="none">
        <Text weight="medium" numberOfLines={2}>
          {getRowLabel(breakdown, row, wording)}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
    );
  }

  function createFigureColumns(figure: FigureName): DataColumn<ReportRow>[] {
    const formatValue = (value: number | null | undefined) =>
      formatFigure(format, figure, value, { hasSymbol: false });
    const total = totals?.[figure] === undefined ? undefined : formatValue(totals[figure]);
    const textLength = Math.max(
      total?.length ?? 0,
      ...rows.map((row) => formatValue(row[figure]).length),
    );
    const figureColumn: DataColumn<ReportRow> = {
      key: figure,
      title: t(`reports.figures.${figure}`),
      numeric: true,
      sortable: true,
      minWidth: Math.max(MIN_FIGURE_WIDTH, textLength * CHARACTER_WIDTH + CELL_PADDING),
      total,
      renderCell: (row) =>
        hasFigure(row, figure) ? (
          <Text
            weight={figure === emphasisedFigure ? 'bold' : 'regular'}
            tone={(row[figure] ?? 0) < 0 ? 'error' : 'default'}
          >
            {formatValue(row[figure])}
          </Text>
        ) : (
          ''
        ),
    };
    const changeColumn: DataColumn<ReportRow> = {
      key: 'change',
      title: t('reports.rows.change'),
      numeric: true,
      minWidth: CHANGE_WIDTH,
      renderCell: (row) => (hasFigure(row, figure) ? <RowChange row={row} figure={figure} /> : ''),
    };
    return figure === breakdown.comparedFigure ? [figureColumn, changeColumn] : [figureColumn];
  }

  const labelColumn: DataColumn<ReportRow> = {
    key: labelField ?? 'label',
    title,
    flex: 6,
    minWidth: LABEL_WIDTH,
    sortable: labelField !== undefined,
    total: totals && t('common.total'),
    renderCell: renderLabel,
  };

  return (
    <DataTable
      label={title}
      columns={[labelColumn, ...figures.flatMap(createFigureColumns)]}
      rows={rows}
      getKey={(row) => row.key}
      remoteSort={{
        value: {
          key: sort.field,
          direction: sort.direction === 'asc' ? 'ascending' : 'descending',
        },
        onChange: ({ key, direction }) =>
          onSortChange({ field: key, direction: direction === 'ascending' ? 'asc' : 'desc' }),
      }}
      onRowPress={(row) => getRowLink(row)?.()}
    />
  );
}
