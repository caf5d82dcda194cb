import type { ReportName } from '@domain/reports/definitions';
import type { ReactElement } from 'react';

import { Grid, Row, Stack } from '@/components/ui';
import type { PanelProps, ReportDefinition } from '@/reports/definition';
import type { FigureValues } from '@/reports/figures';
import { useIsWideLayout } from '@/theme';

import { FigureTile } from './FigureTile';

const WIDE_KEY_FIGURE_COUNT = 4;

interface ReportSummaryProps<Name extends ReportName> extends PanelProps<Name> {
  definition: ReportDefinition<Name>;
}

/** The headline and its chart, with the key figures below them on a phone and beside them when wide. */
export function ReportSummary<Name extends ReportName>({
  definition,
  ...panelProps
}: ReportSummaryProps<Name>): ReactElement {
  const isWide = useIsWideLayout();
  const { Headline, keyFigures, phoneKeyFigureCount } = definition;
  const { report, onExplain } = panelProps;
  const totals: FigureValues = report.totals;

  const tiles = keyFigures
    .filter(({ figure }) => totals[figure] !== undefined)
    .slice(0, isWide ? WIDE_KEY_FIGURE_COUNT : phoneKeyFigureCount)
    .map(({ figure }) => (
      <FigureTile key={figure} figure={figure} report={report} onPress={() => onExplain(figure)} />
    ));

  if (isWide) {
    return (
      <Row gap="md" align="stretch">
        <Stack flex={3}>
          <Headline {...panelProps} />
        </Stack>
        <Stack flex>{tiles}</Stack>
      </Row>
    );
  }
  return (
    <>
      <Headline {...panelProps} />
      {tiles.length > 0 && <Grid>{tiles}</Grid>}
    </>
  );
}
