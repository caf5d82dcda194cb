import type { PayoutInput } from '@domain/cash/cashInputs';
import type { CheckName, MoverBreakdown, ReportName } from '@domain/reports/definitions';
import type { Comparison, Period } from '@domain/reports/periods';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { FigureValues } from '@/reports/figures';
import { useFilterStore } from '@/reports/filterStore';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';
import type { Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePersistedQuery, type PersistedQueryResult } from './usePersistedQuery';

export interface Reports {
  sales: Schemas['SalesReport'];
  cashflow: Schemas['CashFlowReport'];
  'doctor-fees': Schemas['DoctorFeeReport'];
  stock: Schemas['StockReport'];
  profit: Schemas['ProfitReport'];
}

export interface ReportScope extends Period {
  /** A branch's id, or `all`. */
  branch: string;
}

export interface ReportQuery extends ReportScope {
  comparison: Comparison;
}

export interface RowQuery extends ReportQuery {
  groupBy: string;
  search?: string;
  sort?: string;
  direction?: 'asc' | 'desc';
  limit?: number;
}

export interface RecordQuery extends ReportScope {
  groupBy?: string;
  key?: string;
  figure?: string;
}

/** What the rows of all breakdowns have in common, and the fields that some of them add. */
export type ReportRow = FigureValues &
  Pick<Schemas['SalesRow'], 'key' | 'label'> &
  Partial<
    Pick<Schemas['StockRow'], 'comparisonValue' | 'branchId' | 'itemId' | 'unit' | 'lastSoldDate'> &
      Pick<Schemas['CashFlowRow'], 'cashClass'> &
      Pick<Schemas['DoctorFeeRow'], 'branchIds'> &
      Pick<Schemas['ShiftReportRow'], 'closedAt'>
  >;

export interface RowPage {
  rowCount: number;
  rows: ReportRow[];
}

const PAGE_SIZE = 50;
const STATEMENT_PAGE_SIZE = 5_000;
const meta = { refreshOn: ['sale', 'cashEntry', 'shift', 'charge', 'stock'] } as const;

/** Keeps the earlier result while the next loads, and pauses while another screen covers it. */
function useReportQuery<Data>(
  resource: string,
  query: ReportScope,
  fetchData: (api: ApiClient, signal: AbortSignal) => Promise<Data>,
): PersistedQueryResult<Data> {
  const api = useApi();
  const period = useFilterStore((filters) => filters.period);
  return usePersistedQuery<Data>({
    queryKey: ['reports', resource, query],
    // Saved by preset instead of by dates, so that "This month" still has a result tomorrow.
    savedResultKey: ['reports', resource, period, { ...query, from: null, to: null }],
    queryFn: ({ signal }) => fetchData(api, signal),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    meta,
  });
}

function getNextOffset(totalCount: number, offset: number): number | null {
  return offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null;
}

/** The totals and the trend. */
export function useReport<Name extends ReportName>(
  name: Name,
  reportQuery: ReportQuery,
): PersistedQueryResult<Reports[Name]> {
  const path: `/reports/${ReportName}` = `/reports/${name}`;
  const query = { ...reportQuery, limit: 1 };
  return useReportQuery(name, query, async (api, signal) => {
    const report = await readData(api.GET(path, { params: { query }, signal }));
    return report as Reports[Name];
  });
}

// In the next two hooks, a definition chooses `groupBy`, `sort` and `figure` at run time. Each
// report's path types them with its own enums, which the server checks; hence the casts.

export function useReportRows(name: ReportName, query: RowQuery): PersistedQueryResult<RowPage> {
  const path =
    query.groupBy === 'shifts' ? '/reports/cashflow/shifts' : (`/reports/${name}` as const);
  return useReportQuery(`${name}/rows`, query, async (api, signal) => {
    const request = api.GET(path, { params: { query: query as ReportScope }, signal });
    const { rowCount, rows } = await readData<RowPage>(request);
    return { rowCount, rows };
  });
}

export function useReportRecords(
  name: ReportName,
  query: RecordQuery,
): UseInfiniteQueryResult<InfiniteData<Schemas['ReportRecords']>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['reports', name, 'records', query],
    queryFn: ({ signal, pageParam: offset }) => {
      const pageQuery = { ...(query as ReportScope), offset, limit: PAGE_SIZE };
      return readData(
        api.GET(`/reports/${name}/records`, { params: { query: pageQuery }, signal }),
      );
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => getNextOffset(page.recordCount, offset),
    meta,
  });
}

export function useOverview(query: ReportQuery): PersistedQueryResult<Schemas['OverviewReport']> {
  return useReportQuery('overview', query, (api, signal) =>
    readData(api.GET('/reports/overview', { params: { query }, signal })),
  );
}

export function useSalesMovers(
  query: ReportQuery & { groupBy: MoverBreakdown },
): PersistedQueryResult<Schemas['SalesMovers']> {
  return useReportQuery('movers', query, (api, signal) =>
    readData(api.GET('/reports/sales/movers', { params: { query }, signal })),
  );
}

/** Without `report`, every check. */
export function useReconciliation(
  { from, to, branch }: ReportScope,
  report?: ReportName,
): PersistedQueryResult<Schemas['Reconciliation']> {
  const query = { from, to, branch, report };
  return useReportQuery('reconciliation', query, (api, signal) =>
    readData(api.GET('/reports/reconciliation', { params: { query }, signal })),
  );
}

export function useCheckFailures(
  query: ReportScope & { check: CheckName },
): UseInfiniteQueryResult<InfiniteData<Schemas['ReconciliationFailures']>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['reports', 'failures', query],
    queryFn: ({ signal, pageParam: offset }) => {
      const params = { query: { ...query, offset, limit: PAGE_SIZE } };
      return readData(api.GET('/reports/reconciliation/failures', { params, signal }));
    },
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => getNextOffset(page.failureCount, offset),
    meta,
  });
}

/** Loads every entry, because a printed statement must add up to its totals. */
export function useDoctorStatement(
  query: ReportScope & { doctorId: string },
): PersistedQueryResult<Schemas['DoctorStatement'] & { period: Period }> {
  return useReportQuery('statement', query, async (api, signal) => {
    function fetchPage(offset: number): Promise<Schemas['DoctorStatement']> {
      const params = { query: { ...query, offset, limit: STATEMENT_PAGE_SIZE } };
      return readData(api.GET('/reports/doctor-fees/statement', { params, signal }));
    }

    const statement = await fetchPage(0);
    for (
      let offset = STATEMENT_PAGE_SIZE;
      offset < statement.entryCount;
      offset += STATEMENT_PAGE_SIZE
    ) {
      statement.entries.push(...(await fetchPage(offset)).entries);
    }
    return { ...statement, period: { from: query.from, to: query.to } };
  });
}

export interface DoctorPayables {
  doctorName: string;
  total: number;
  byBranch: Record<string, number>;
}

/** What is owed at the end of `date`. Never cached, because a payout's amount is taken from it. */
export function useDoctorPayables(
  doctorId: string,
  date: string,
  branchIds: readonly string[],
): UseQueryResult<DoctorPayables> {
  const api = useApi();
  return useQuery({
    queryKey: ['doctorPayables', doctorId, date, branchIds],
    gcTime: 0,
    queryFn: async ({ signal }) => {
      function fetchStatement(branch: string): Promise<Schemas['DoctorStatement']> {
        const query = { doctorId, from: date, to: date, branch, limit: 1 };
        return readData(api.GET('/reports/doctor-fees/statement', { params: { query }, signal }));
      }

      const { doctorName, totals } = await fetchStatement('all');
      const branchPayables = await Promise.all(
        branchIds.map(async (id) => [id, (await fetchStatement(id)).totals.closingPayable]),
      );
      return {
        doctorName,
        total: totals.closingPayable,
        byBranch: Object.fromEntries(branchPayables),
      };
    },
  });
}

export function useRecordPayout(): UseMutationResult<unknown, Error, PayoutInput> {
  const api = useApi();
  return useApiMutation((body: PayoutInput) => readData(api.POST('/doctor-payouts', { body })));
}
