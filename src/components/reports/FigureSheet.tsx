import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, KeyValueRow, ListCard, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { formatFigure, type FigureName } from '@/reports/figures';
import { formatPeriod } from '@/reports/periodLabels';

import type { ComparedReport } from './HeadlineFigure';

interface FigureSheetProps {
  figure: FigureName;
  report: ComparedReport;
  /** Opens what the figure sums or counts. */
  onOpen?: () => void;
  onClose: () => void;
}

/** A figure's definition, and its value in both periods. */
export function FigureSheet({ figure, report, onOpen, onClose }: FigureSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const comparisonValue = report.comparisonTotals[figure];

  function closeAndOpen(): void {
    onClose();
    onOpen?.();
  }

  return (
    <Sheet
      visible
      title={t(`reports.figures.${figure}`)}
      onClose={onClose}
      footer={onOpen && <Button label={t('reports.records.open')} onPress={closeAndOpen} />}
    >
      <Text>{t(`reports.definitions.${figure}`)}</Text>
      <ListCard>
        <KeyValueRow
          emphasis="strong"
          label={formatPeriod(format, report.period)}
          value={formatFigure(format, figure, report.totals[figure])}
        />
        {comparisonValue !== undefined && (
          <KeyValueRow
            label={formatPeriod(format, report.comparisonPeriod)}
            value={formatFigure(format, figure, comparisonValue)}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
