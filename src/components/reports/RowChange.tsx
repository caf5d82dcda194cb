import { calculateChangePercent } from '@domain/reports/ratios';
import type { ReactElement } from 'react';

import type { ReportRow } from '@/api/reports';
import { Text, type TextProps } from '@/components/ui';
import { useFormat } from '@/i18n';
import { BLANK_VALUE, FIGURES, type FigureName } from '@/reports/figures';

interface RowChangeProps extends Pick<TextProps, 'variant'> {
  row: ReportRow;
  figure: FigureName;
}

/** A row's change against the comparison period. */
export function RowChange({ row, figure, variant }: RowChangeProps): ReactElement {
  const format = useFormat();
  const change = calculateChangePercent(row[figure] ?? 0, row.comparisonValue ?? 0);
  const hasDirectionTone = change && FIGURES[figure].favorableDirection === 'up';
  const directionTone = (change ?? 0) > 0 ? 'success' : 'error';

  return (
    <Text variant={variant} tone={hasDirectionTone ? directionTone : 'muted'}>
      {change === null ? BLANK_VALUE : format.percent(change, { signed: true, maxDecimals: 0 })}
    </Text>
  );
}
