import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui';
import { useFormat } from '@/i18n';
import { formatFigure, type FigureName } from '@/reports/figures';

import { FigureChange, type ComparedTotals } from './FigureChange';

interface FigureTileProps {
  figure: FigureName;
  report: ComparedTotals;
  onPress: () => void;
}

export function FigureTile({ figure, report, onPress }: FigureTileProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const value = report.totals[figure];

  return (
    <StatTile
      label={t(`reports.figures.${figure}`)}
      value={formatFigure(format, figure, value)}
      valueTone={(value ?? 0) < 0 ? 'error' : 'default'}
      badge={<FigureChange figure={figure} report={report} />}
      onPress={onPress}
    />
  );
}
