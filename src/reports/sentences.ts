import type { Reports } from '@/api/reports';
import type { Schemas } from '@/api/types';

import { findLargestOutgoing } from './cashGroups';
import type { Wording } from './definition';
import { formatComparisonPeriod } from './periodLabels';
import { getCashClassLabel, getDepartmentLabel } from './rowLabels';
import {
  findLargestEffect,
  findLargestMovement,
  PROFIT_STATEMENT,
  STOCK_STATEMENT,
} from './statements';

// Each report's headline has one sentence that names what moved it most.

type SentenceWording = Pick<Wording, 't' | 'format'>;

function formatSize(amount: number, { format }: SentenceWording): string {
  return format.money(Math.abs(amount), { compact: true });
}

export function describeSales(
  report: Reports['sales'],
  { risers, fallers }: Schemas['SalesMovers'],
  wording: SentenceWording,
): string {
  const { t, format } = wording;
  const hasDecreased = report.totals.netSales < report.comparisonTotals.netSales;
  const [mover] = hasDecreased ? fallers : risers;
  const period = formatComparisonPeriod(format, report);
  if (!mover) return t('reports.sentences.unchanged', { period });

  const values = {
    name: getDepartmentLabel(mover, wording),
    amount: formatSize(mover.change, wording),
    period,
  };
  if (hasDecreased) return t('reports.sentences.salesFell', values);
  const hasComparison = report.comparisonTotals.netSales !== 0;
  return t(hasComparison ? 'reports.sentences.salesRose' : 'reports.sentences.salesLeader', values);
}

export function describeCashFlow(report: Reports['cashflow'], wording: SentenceWording): string {
  const { t } = wording;
  const outgoing = findLargestOutgoing(report.statement);
  if (!outgoing) return t('reports.sentences.noOutgoing');
  return t('reports.sentences.largestOutgoing', {
    name: getCashClassLabel(outgoing.cashClass, t).toLowerCase(),
    amount: formatSize(outgoing.amount, wording),
  });
}

/** The report's first row is the doctor who earned most. */
export function describeFees(report: Reports['doctor-fees'], wording: SentenceWording): string {
  const { t } = wording;
  const [doctor] = report.rows;
  if (!doctor?.accruedFees) return t('reports.sentences.noFees');
  const amount = formatSize(doctor.accruedFees, wording);
  return t('reports.sentences.topDoctor', { name: doctor.label, amount });
}

export function describeStock(report: Reports['stock'], { t, format }: SentenceWording): string {
  const movement = findLargestMovement(STOCK_STATEMENT, report.totals);
  if (!movement) return t('reports.sentences.noMovement');
  return t('reports.sentences.largestMovement', {
    name: t(`reports.figures.${movement.figure}`).toLowerCase(),
    amount: format.money(movement.amount, { compact: true, signed: true }),
  });
}

export function describeProfit(report: Reports['profit'], wording: SentenceWording): string {
  const { t, format } = wording;
  const effect = findLargestEffect(PROFIT_STATEMENT, report.totals, report.comparisonTotals);
  const period = formatComparisonPeriod(format, report);
  if (!effect) return t('reports.sentences.unchanged', { period });
  return t(effect.amount > 0 ? 'reports.sentences.profitRose' : 'reports.sentences.profitFell', {
    name: t(`reports.figures.${effect.figure}`),
    amount: formatSize(effect.amount, wording),
    period,
  });
}
