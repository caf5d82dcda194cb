import type { FeeBreakdown } from '../../../domain/reports/definitions';
import type { Period } from '../../../domain/reports/periods';
import type { RecordsResponse } from '../../../schemas/reports/commonReportSchemas';
import type {
  FeeQuery,
  FeeRecordsQuery,
  FeeResponse,
  FeeRow,
  FeeTotals,
} from '../../../schemas/reports/feeReportSchemas';
import { selectBreakdownPage, type Breakdown } from '../breakdown';
import {
  buildTrend,
  compareTotals,
  sumBalance,
  sumFigure,
  sumFigures,
  type DailySums,
} from '../dailySums';
import { listLedgerRecords } from '../drillDown';
import { buildDailySql, buildPeriodSql } from '../ledger';
import { selectReportRows, type ReportContext } from '../reportContext';
import {
  addLabels,
  BRANCH_NAMES,
  filterScope,
  ITEM_NAMES,
  SINCE_COMPARISON,
  STAFF_NAMES,
  UP_TO_END,
} from '../sqlFragments';
import { FEE_LEDGERS, type FeeFigure } from './feeLedgers';

const EARNED_FIGURES = [
  'serviceCount',
  'accruedFees',
  'clientPaidFees',
  'awaitingFees',
  'sinceReversedFees',
  'reversedFees',
] as const;
const FIGURES = [...EARNED_FIGURES, 'paidFees', 'payableChange'] as const;
const PAYABLE_COLUMNS = [
  'openingPayable',
  ...FIGURES,
  'closingPayable',
  'comparisonValue',
] as const;

type FeeDay = DailySums<FeeFigure>;

function buildPayableSql(groupBy: FeeBreakdown): string {
  const dailySql = buildDailySql(FEE_LEDGERS, {
    figures: FIGURES,
    groupBy,
    datePredicate: UP_TO_END,
  });
  return buildPeriodSql(dailySql, {
    figures: FIGURES,
    comparedFigure: 'accruedFees',
    balance: { change: 'payableChange', opening: 'openingPayable', closing: 'closingPayable' },
  });
}

const DOCTOR_ROWS_SQL = `
  SELECT payables.*, coalesce(doctor_branches.ids, '{}') AS "branchIds"
  FROM (${buildPayableSql('doctor')}) AS payables
  LEFT JOIN (
    SELECT doctor_id::text AS key, array_agg(branch_id::text ORDER BY branch_id) AS ids
    FROM (
      SELECT DISTINCT doctor_id, branch_id FROM fee_entries WHERE ${filterScope('fee_entries')}
    ) AS pairs
    GROUP BY doctor_id
  ) AS doctor_branches USING (key)`;

const SERVICE_ROWS_SQL = buildPeriodSql(
  buildDailySql(FEE_LEDGERS, {
    figures: EARNED_FIGURES,
    groupBy: 'service',
    datePredicate: SINCE_COMPARISON,
  }),
  { figures: EARNED_FIGURES, comparedFigure: 'accruedFees' },
);

export const FEE_BREAKDOWN_QUERIES: Record<FeeBreakdown, Breakdown<FeeRow>> = {
  doctor: {
    sql: addLabels(DOCTOR_ROWS_SQL, STAFF_NAMES),
    columns: [...PAYABLE_COLUMNS, 'branchIds'],
    defaultSort: 'accruedFees',
  },
  service: {
    sql: addLabels(SERVICE_ROWS_SQL, ITEM_NAMES),
    columns: [...EARNED_FIGURES, 'comparisonValue'],
    defaultSort: 'accruedFees',
  },
  branch: {
    sql: addLabels(buildPayableSql('branch'), BRANCH_NAMES),
    columns: PAYABLE_COLUMNS,
    defaultSort: 'accruedFees',
  },
};

/** Selects the whole history of every doctor, or of `doctorId` alone. */
export function selectFeeDays(context: ReportContext, doctorId?: string): Promise<FeeDay[]> {
  const ledgers = FEE_LEDGERS.map((ledger) => ({
    ...ledger,
    condition: `${ledger.condition ?? 'true'}
      AND ($doctorId::uuid IS NULL OR ${ledger.table}.doctor_id = $doctorId)`,
  }));
  const sql = buildDailySql(ledgers, {
    figures: FIGURES,
    groupBy: 'day',
    datePredicate: UP_TO_END,
  });
  return selectReportRows(context, sql, { doctorId: doctorId ?? null });
}

export function sumFeeTotals(days: readonly FeeDay[], period: Period): FeeTotals {
  const sums = sumFigures(days, FIGURES, period);
  const closingPayable = sumBalance(days, 'payableChange', period.to);
  return { openingPayable: closingPayable - sums.payableChange, ...sums, closingPayable };
}

export async function getFeeReport(context: ReportContext, query: FeeQuery): Promise<FeeResponse> {
  const page = await selectBreakdownPage(context, FEE_BREAKDOWN_QUERIES[query.groupBy], query);
  const days = await selectFeeDays(context);
  return {
    ...compareTotals(context, (period) => sumFeeTotals(days, period)),
    trend: buildTrend(context, (period) => sumFigure(days, 'accruedFees', period)),
    ...page,
  };
}

export function listFeeRecords(
  context: ReportContext,
  query: FeeRecordsQuery,
): Promise<RecordsResponse> {
  return listLedgerRecords(context, FEE_LEDGERS, query);
}
