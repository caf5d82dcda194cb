import { ROUNDING_KEY } from '@domain/reports/definitions';
import { calculatePercent } from '@domain/reports/ratios';
import type { ReactElement } from 'react';

import type { ReportRow } from '@/api/reports';
import { ListCard, ListRow } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import type { BreakdownDefinition, Wording } from '@/reports/definition';
import { FIGURES, formatFigure, type FigureName, type FigureValues } from '@/reports/figures';
import { findEnumValue, getRowLabel, hasFigure } from '@/reports/rowLabels';

import { RankedRow } from './RankedRow';
import { RowChange } from './RowChange';

export interface RowListProps {
  breakdown: BreakdownDefinition;
  rows: readonly ReportRow[];
  /** The figure that the rows show, or emphasise. */
  figure: FigureName;
  /** Absent where the rows do not add up to the report. */
  totals?: FigureValues;
  wording: Wording;
  getRowLink: (row: ReportRow) => (() => void) | undefined;
}

/** These read "51 sold" instead of "Sold 51". */
const COUNTED_FIGURES = [
  'qty',
  'transactionCount',
  'serviceCount',
  'voidCount',
  'refundCount',
  'closingQty',
  'daysOfCover',
] as const;

export function RankedRows({
  breakdown,
  rows,
  figure,
  totals,
  wording,
  getRowLink,
  header,
}: RowListProps & { header?: ReactElement }): ReactElement {
  const { t, format } = wording;
  const { unit, hasRecords } = FIGURES[figure];
  const largestSize = Math.max(...rows.map((row) => Math.abs(row[figure] ?? 0)));
  const captionFigures = (breakdown.captionFigures ?? []).map((captionFigure) =>
    captionFigure === figure ? breakdown.mainFigure : captionFigure,
  );
  const hasShares =
    unit === 'money' && hasRecords && !breakdown.timeField && captionFigures.length < 2;
  const hasChange = captionFigures.length === 0 && breakdown.comparedFigure === figure;

  function formatShare(value: number): string | undefined {
    const share = hasShares && value > 0 ? calculatePercent(value, totals?.[figure] ?? 0) : null;
    return share === null ? undefined : format.percent(share, { maxDecimals: share < 10 ? 1 : 0 });
  }

  function formatCaptionFigure(captionFigure: FigureName, value: number): string {
    const valueText = formatFigure(format, captionFigure, value, { hasSymbol: false });
    const countedFigure = findEnumValue(COUNTED_FIGURES, captionFigure);
    return countedFigure
      ? t(`reports.counts.${countedFigure}`, { count: value, countText: valueText })
      : `${t(`reports.figures.${captionFigure}`)}\u00A0${valueText}`;
  }

  function formatCaption(row: ReportRow): string {
    const figureTexts = captionFigures
      .filter((captionFigure) => typeof row[captionFigure] === 'number')
      .map((captionFigure) => formatCaptionFigure(captionFigure, row[captionFigure] ?? 0));
    return [breakdown.getDetail?.(row, wording), joinDetails(figureTexts)]
      .filter(Boolean)
      .join('\n');
  }

  function renderRow(row: ReportRow): ReactElement {
    if (row.key === ROUNDING_KEY) {
      return (
        <ListRow
          key={row.key}
          title={t('reports.figures.rounding')}
          titleTone="muted"
          subtitle={t('reports.rows.outsideNetSales')}
          value={format.amount(row.rounding ?? 0, { signed: true })}
          valueTone="muted"
          onPress={getRowLink(row)}
        />
      );
    }
    const value = row[figure] ?? 0;
    const isBalanced = figure === 'difference' && value === 0;
    const tone = breakdown.getTone?.(row) ?? (unit === 'signedMoney' ? 'success' : 'brand');
    return (
      <RankedRow
        key={row.key}
        label={getRowLabel(breakdown, row, wording)}
        share={formatShare(value)}
        caption={formatCaption(row)}
        value={
          isBalanced
            ? t('reports.rows.balanced')
            : formatFigure(format, figure, row[figure], { hasSymbol: false })
        }
        valueTone={value < 0 ? 'error' : 'default'}
        barValue={isBalanced ? undefined : Math.abs(value) / largestSize}
        barTone={value < 0 ? 'error' : tone}
        change={hasChange ? <RowChange row={row} figure={figure} variant="caption" /> : undefined}
        onPress={getRowLink(row)}
      />
    );
  }

  return (
    <ListCard>
      {header}
      {rows.filter((row) => hasFigure(row, figure)).map(renderRow)}
    </ListCard>
  );
}
