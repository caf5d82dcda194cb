import type { ReactElement } from 'react';

import { ChangeBadge } from '@/components/charts';
import { FIGURES, type FigureName, type FigureValues } from '@/reports/figures';

export interface ComparedTotals {
  totals: FigureValues;
  comparisonTotals: FigureValues;
}

interface FigureChangeProps {
  figure: FigureName;
  report: ComparedTotals;
  comparisonLabel?: string;
}

const CHANGE_UNITS = {
  money: 'percent',
  number: 'percent',
  signedMoney: 'money',
  percent: 'points',
} as const;

export function FigureChange({
  figure,
  report,
  comparisonLabel,
}: FigureChangeProps): ReactElement | null {
  const value = report.totals[figure];
  const comparisonValue = report.comparisonTotals[figure];
  if (typeof value !== 'number' || typeof comparisonValue !== 'number') return null;
  if (value === 0 && comparisonValue === 0) return null;

  const { unit, favorableDirection } = FIGURES[figure];
  // A percentage across zero, as from a loss to a profit, would mislead.
  const hasNegativeAmount = unit === 'money' && Math.min(value, comparisonValue) < 0;
  return (
    <ChangeBadge
      value={value}
      comparisonValue={comparisonValue}
      comparisonLabel={comparisonLabel}
      favorableDirection={favorableDirection}
      unit={hasNegativeAmount ? 'money' : CHANGE_UNITS[unit]}
    />
  );
}
