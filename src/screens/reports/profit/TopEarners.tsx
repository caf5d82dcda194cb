import { ROUNDING_KEY } from '@domain/reports/definitions';
import type { ReactElement } from 'react';

import { useReportRows } from '@/api/reports';
import { RankedRows } from '@/components/reports/RankedRows';
import { ResultView } from '@/components/reports/ResultView';
import { useOpenRecords } from '@/components/reports/useOpenRecords';
import { useWording } from '@/components/reports/useWording';
import { Grid, SectionHeader, SkeletonList, Stack } from '@/components/ui';
import type { BreakdownDefinition, PanelProps } from '@/reports/definition';
import { getRowLabel } from '@/reports/rowLabels';

import { SALES_BREAKDOWNS } from '../sales/salesBreakdowns';

const GROUPINGS = ['branch', 'department', 'item'] as const;
const ROW_COUNT = 5;
const figure = 'grossProfit';

function EarnerList({
  groupBy,
  report,
  query,
}: PanelProps<'profit'> & { groupBy: (typeof GROUPINGS)[number] }): ReactElement {
  const wording = useWording(query);
  const { t } = wording;
  const openRecords = useOpenRecords('sales', query);
  const result = useReportRows('sales', { ...query, groupBy, sort: figure, limit: ROW_COUNT });
  const breakdown: BreakdownDefinition = {
    ...SALES_BREAKDOWNS[groupBy],
    captionFigures: ['marginPercent'],
  };

  return (
    <Stack gap="sm">
      <SectionHeader
        title={t(`reports.views.${groupBy}`)}
        caption={t(`reports.figures.${figure}`)}
      />
      <ResultView result={result} skeleton={<SkeletonList rowCount={3} />}>
        {({ rows }) => (
          <RankedRows
            breakdown={breakdown}
            rows={rows.filter((row) => row.key !== ROUNDING_KEY)}
            figure={figure}
            totals={report.totals}
            wording={wording}
            getRowLink={(row) => () =>
              openRecords({
                groupBy,
                key: row.key,
                figure,
                title: getRowLabel(breakdown, row, wording),
              })
            }
          />
        )}
      </ResultView>
    </Stack>
  );
}

/** The branches, departments and items with the highest gross profit. */
export function TopEarners(props: PanelProps<'profit'>): ReactElement {
  return (
    <Grid columns={1} wideColumns={GROUPINGS.length}>
      {GROUPINGS.map((groupBy) => (
        <EarnerList key={groupBy} groupBy={groupBy} {...props} />
      ))}
    </Grid>
  );
}
