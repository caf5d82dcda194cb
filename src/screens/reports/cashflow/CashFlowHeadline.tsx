import type { ReactElement } from 'react';

import { WaterfallChart, type WaterfallStep } from '@/components/charts';
import { HeadlineFigure } from '@/components/reports/HeadlineFigure';
import { WIDE_CHART_HEIGHT } from '@/components/reports/TrendChart';
import { useWording } from '@/components/reports/useWording';
import { Card } from '@/components/ui';
import { groupCashLines } from '@/reports/cashGroups';
import type { PanelProps } from '@/reports/definition';
import { describeCashFlow } from '@/reports/sentences';
import { useIsWideLayout } from '@/theme';

const BAR_LABEL_DIGITS = 3;

export function CashFlowHeadline({ report, onExplain }: PanelProps<'cashflow'>): ReactElement {
  const wording = useWording(report.period);
  const { t, format } = wording;
  const isWide = useIsWideLayout();

  function createBalanceStep(figure: 'openingBalance' | 'closingBalance'): WaterfallStep {
    return {
      label: t(`reports.cashGroups.${figure}`),
      title: t(`reports.figures.${figure}`),
      value: report.totals[figure],
      isTotal: true,
    };
  }

  const steps = [
    createBalanceStep('openingBalance'),
    ...groupCashLines(report.statement).map(({ group, amount }) => ({
      label: t(`reports.cashGroups.${group}`),
      value: amount,
    })),
    createBalanceStep('closingBalance'),
  ];

  return (
    <Card grow>
      <HeadlineFigure
        figure="netCashFlow"
        report={report}
        sentence={describeCashFlow(report, wording)}
        onPress={onExplain}
      />
      <WaterfallChart
        label={t('reports.titles.cashflow')}
        steps={steps}
        formatValue={(value) => format.money(value)}
        formatBarValue={(value) =>
          format.amount(Number(value.toPrecision(BAR_LABEL_DIGITS)), { compact: true })
        }
        height={isWide ? WIDE_CHART_HEIGHT : undefined}
      />
    </Card>
  );
}
