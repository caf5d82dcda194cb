import { selectBatches } from '../../../database/cursor';
import { toMajorUnits } from '../../../domain/money';
import { ROUNDING_KEY } from '../../../domain/reports/definitions';
import { encodeCsv, type CsvColumn, type CsvValue } from '../../export/csv';
import type { ZipEntry } from '../../export/zip';
import { buildOrderSql, type Breakdown } from '../breakdown';
import type { ReportContext, SqlParameters } from '../reportContext';
import { FIGURE_DEFINITIONS, isAmountColumn } from './figureDefinitions';

type CsvRow = Record<string, CsvValue>;

/** A CSV file whose rows stream from `sql`. */
export interface QueryFile {
  name: string;
  sql: string;
  columns: readonly string[];
  /** The header of the column `label`. */
  labelHeader?: string;
  parameters?: SqlParameters;
}

export interface Summary {
  totals: Record<string, number | null | undefined>;
  comparisonTotals: Summary['totals'];
}

/** Ids and comparisons that only the screens use. */
const SCREEN_COLUMNS = new Set(['comparisonValue', 'branchIds', 'itemId']);

function formatFigure(context: ReportContext, name: string, value: CsvValue): CsvValue {
  if (typeof value !== 'number' || !isAmountColumn(name)) return value;
  return toMajorUnits(value, context.business.currencyExponent);
}

function getLabel({ key, label }: CsvRow): CsvValue {
  if (key === ROUNDING_KEY) return 'Rounding';
  return key === '' ? '(none)' : label;
}

function defineColumn(context: ReportContext, file: QueryFile, name: string): CsvColumn<CsvRow> {
  if (name === 'label') return { header: file.labelHeader ?? name, getValue: getLabel };
  if (name === 'branchId') {
    const branchNames = new Map<CsvValue, string>(
      context.branches.map((branch) => [branch.id, branch.name]),
    );
    return { header: 'branch', getValue: (row) => branchNames.get(row.branchId) };
  }
  return {
    header: name,
    isNumeric: isAmountColumn(name),
    getValue: (row) => formatFigure(context, name, row[name]),
  };
}

export function defineBreakdownFile<Row>(
  name: string,
  labelHeader: string,
  breakdown: Breakdown<Row>,
): QueryFile {
  return {
    name,
    labelHeader,
    sql: `SELECT * FROM (${breakdown.sql}) AS breakdown ORDER BY ${buildOrderSql(breakdown)}`,
    columns: ['label', ...breakdown.columns.filter((column) => !SCREEN_COLUMNS.has(column))],
  };
}

export function encodeQueryFile(context: ReportContext, file: QueryFile): ZipEntry['chunks'] {
  const columns = file.columns.map((name) => defineColumn(context, file, name));
  const parameters = { ...context.parameters, ...file.parameters };
  return encodeCsv(columns, selectBatches<CsvRow>(context, file.sql, parameters));
}

/** Returns the names in `totals`, in statement order. */
export function listFigures(totals: Summary['totals']): string[] {
  return Object.keys(FIGURE_DEFINITIONS).filter((figure) => figure in totals);
}

export function encodeSummary(
  context: ReportContext,
  { totals, comparisonTotals }: Summary,
): ZipEntry['chunks'] {
  const defineValueColumn = (header: string, values: Summary['totals']): CsvColumn<string> => ({
    header,
    isNumeric: true,
    getValue: (figure) => formatFigure(context, figure, values[figure]),
  });
  const columns: CsvColumn<string>[] = [
    { header: 'figure', getValue: (figure) => figure },
    defineValueColumn('value', totals),
    defineValueColumn('comparisonValue', comparisonTotals),
  ];
  return encodeCsv(columns, [listFigures(totals)]);
}
