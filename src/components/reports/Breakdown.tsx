import { ROUNDING_KEY, type ReportName } from '@domain/reports/definitions';
import { useState, type ReactElement } from 'react';

import { useReportRows, type ReportQuery, type ReportRow, type RowPage } from '@/api/reports';
import {
  Button,
  Card,
  EmptyState,
  Grid,
  NoMatchState,
  SearchField,
  SkeletonList,
} from '@/components/ui';
import type { BreakdownDefinition } from '@/reports/definition';
import { FIGURES, isFigureName, type FigureValues } from '@/reports/figures';
import { getRowLabel } from '@/reports/rowLabels';
import { getDefaultSort } from '@/reports/rowSort';
import { useDebouncedValue } from '@/search/useDebouncedValue';
import { useIsWideLayout } from '@/theme';

import { BreakdownTable } from './BreakdownTable';
import { RankedRows } from './RankedRows';
import { ResultView } from './ResultView';
import { SortBar } from './SortBar';
import { useOpenRecords } from './useOpenRecords';
import { useRecordLink } from './useRecordLink';
import { useWording } from './useWording';

interface BreakdownProps {
  name: ReportName;
  title: string;
  breakdown: BreakdownDefinition;
  query: ReportQuery;
  totals: FigureValues;
}

const FIRST_PAGE_SIZE = 15;
const PAGE_SIZE = 50;
const MAX_ROWS_WITHOUT_SEARCH = 6;
const MAX_SEARCH_LENGTH = 100;

/** The rows of one breakdown, which the server searches, sorts and pages. */
export function Breakdown({ name, title, breakdown, query, totals }: BreakdownProps): ReactElement {
  const wording = useWording(query);
  const { t, format } = wording;
  const isWide = useIsWideLayout();
  const openRecords = useOpenRecords(name, query);
  const getRecordLink = useRecordLink();
  const [sort, setSort] = useState(getDefaultSort(breakdown));
  const [limit, setLimit] = useState(isWide ? PAGE_SIZE : FIRST_PAGE_SIZE);
  const [searchText, setSearchText] = useState('');
  const [hasSearched, setHasSearched] = useState(false);
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_SEARCH_LENGTH));

  const { groupBy, RowCard } = breakdown;
  const { field, direction } = sort;
  const result = useReportRows(name, { ...query, groupBy, search, sort: field, direction, limit });
  const figure = isFigureName(field) ? field : breakdown.mainFigure;
  const hasManyRows = (result.data?.rowCount ?? 0) > MAX_ROWS_WITHOUT_SEARCH;

  function getRowLink(row: ReportRow): (() => void) | undefined {
    if (groupBy === 'shifts') return getRecordLink({ type: 'shift', id: row.key });
    const summedFigure = FIGURES[figure].hasRecords ? figure : breakdown.mainFigure;
    const recordFigure = row.key === ROUNDING_KEY ? 'rounding' : summedFigure;
    return () =>
      openRecords({
        groupBy,
        key: row.key,
        figure: recordFigure,
        title: getRowLabel(breakdown, row, wording),
        ...breakdown.getRecordQuery?.(row),
      });
  }

  function renderRows(rows: ReportRow[]): ReactElement {
    if (RowCard) {
      return (
        <Grid columns={1} wideColumns={3}>
          {rows.map((row) => (
            <RowCard key={row.key} row={row} query={query} />
          ))}
        </Grid>
      );
    }
    const figures = breakdown.columns.filter((column) =>
      rows.some((row) => row[column] !== undefined),
    );
    const listProps = { breakdown, rows, figure, wording, getRowLink };
    const wholeTotals = breakdown.isSelection ? undefined : totals;
    return isWide ? (
      <BreakdownTable
        {...listProps}
        title={title}
        figures={figures}
        totals={search ? undefined : wholeTotals}
        sort={sort}
        onSortChange={setSort}
      />
    ) : (
      <RankedRows
        {...listProps}
        totals={wholeTotals}
        header={<SortBar breakdown={breakdown} figures={figures} sort={sort} onChange={setSort} />}
      />
    );
  }

  function renderPage({ rows, rowCount }: RowPage): ReactElement {
    if (rowCount === 0 && search) {
      return <NoMatchState query={search} onClear={() => setSearchText('')} />;
    }
    if (rowCount === 0) {
      const { emptyMessage } = breakdown;
      return (
        <Card padding="none">
          <EmptyState
            icon={emptyMessage ? 'checkmark-circle-outline' : 'list-outline'}
            tone={emptyMessage ? 'success' : 'brand'}
            title={t(emptyMessage ? `reports.emptyViews.${emptyMessage}` : 'reports.rows.none')}
          />
        </Card>
      );
    }
    return (
      <>
        {renderRows(rows)}
        {rowCount > rows.length && (
          <Button
            variant="ghost"
            label={t('reports.rows.showMore', {
              remaining: format.quantity(rowCount - rows.length),
            })}
            loading={result.isPlaceholderData}
            onPress={() => setLimit(rows.length + PAGE_SIZE)}
          />
        )}
      </>
    );
  }

  function changeSearch(text: string): void {
    setHasSearched(true);
    setSearchText(text);
  }

  return (
    <>
      {breakdown.isSearchable && (hasManyRows || hasSearched) && (
        <SearchField placeholder={t('common.search')} value={searchText} onChange={changeSearch} />
      )}
      <ResultView result={result} skeleton={<SkeletonList rowCount={4} />}>
        {renderPage}
      </ResultView>
    </>
  );
}
