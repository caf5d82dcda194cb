import { CASH_ACCOUNTS, DEPARTMENTS, PAYMENT_METHODS } from '@domain/enums';
import { ROUNDING_KEY, type CashFlowClass } from '@domain/reports/definitions';
import { getIntervalEnd, type Interval, type Period } from '@domain/reports/periods';
import type { TFunction } from 'i18next';

import type { ReportRow } from '@/api/reports';
import type { Tone } from '@/theme';

import type { BreakdownDefinition, Wording } from './definition';
import type { FigureName } from './figures';
import { formatBucket } from './periodLabels';

type LabelledRow = Pick<ReportRow, 'key' | 'label'>;
type Translator = Pick<Wording, 't'>;

/** Narrows a key from the server to the enum that holds it. */
export function findEnumValue<Value extends string>(
  values: readonly Value[],
  key: string,
): Value | undefined {
  return values.find((value) => value === key);
}

function getNameLabel({ key, label }: LabelledRow, { t }: Translator): string {
  return key === ROUNDING_KEY ? t('reports.figures.rounding') : label;
}

export function getCategoryLabel(row: LabelledRow, { t }: Translator): string {
  return getNameLabel(row, { t }) || t('reports.rows.noCategory');
}

export function getDepartmentLabel(row: LabelledRow, { t }: Translator): string {
  const department = findEnumValue(DEPARTMENTS, row.key);
  return department ? t(`common.departments.${department}`) : getNameLabel(row, { t });
}

export function getDepartmentTone({ key }: LabelledRow): Tone {
  return findEnumValue(DEPARTMENTS, key) ?? 'neutral';
}

export function getMethodLabel({ label }: LabelledRow, { t }: Translator): string {
  const method = findEnumValue(PAYMENT_METHODS, label);
  return method ? t(`common.paymentMethods.${method}`) : label;
}

export function getAccountLabel({ key }: LabelledRow, { t }: Translator): string {
  const account = findEnumValue(CASH_ACCOUNTS, key);
  return account ? t(`common.accounts.${account}`) : key;
}

export function getCashClassLabel(cashClass: CashFlowClass, t: TFunction): string {
  switch (cashClass) {
    case 'sales':
    case 'returns':
    case 'drawer':
    case 'opening_balance':
      return t(`reports.cashClasses.${cashClass}`);
    default:
      return t(`common.cashClasses.${cashClass}`);
  }
}

export function formatHourRange(hour: number): string {
  const [start, end] = [hour, hour + 1].map((value) => `${String(value).padStart(2, '0')}:00`);
  return `${start}–${end}`;
}

/** The part of the day, week or month that starts at `start` and lies within `period`. */
function clipBucket(start: string, interval: Interval, period: Period): Period {
  const end = getIntervalEnd(start, interval);
  return { from: start < period.from ? period.from : start, to: end > period.to ? period.to : end };
}

export function createTimeLabel(
  interval: Interval,
): (row: LabelledRow, wording: Wording) => string {
  return ({ key }, { format, period }) => {
    const bucket = clipBucket(key, interval, period);
    // A weekday alone would not tell the years of a long period apart.
    const needsYear = interval === 'day' && period.from.slice(0, 4) !== period.to.slice(0, 4);
    const label = formatBucket(format, bucket, interval);
    return needsYear ? `${label} ${key.slice(0, 4)}` : label;
  };
}

export function getRowLabel(
  { getLabel = getNameLabel }: BreakdownDefinition,
  row: ReportRow,
  wording: Wording,
): string {
  return getLabel(row, wording);
}

/** The rounding row is part of `total` only, so its other figures are not shown as zeros. */
export function hasFigure(row: ReportRow, figure: FigureName): boolean {
  return row.key !== ROUNDING_KEY || figure === 'total';
}
