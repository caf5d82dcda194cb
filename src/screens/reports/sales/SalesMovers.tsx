import { MOVER_BREAKDOWNS, type MoverBreakdown } from '@domain/reports/definitions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSalesMovers, type ReportQuery } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { RankedRow } from '@/components/reports/RankedRow';
import { ResultView } from '@/components/reports/ResultView';
import { useOpenRecords } from '@/components/reports/useOpenRecords';
import { useWording } from '@/components/reports/useWording';
import { Grid, ListCard, ListRow, Row, SectionHeader, SelectPill, Stack } from '@/components/ui';
import type { PanelProps } from '@/reports/definition';
import { formatComparisonPeriod } from '@/reports/periodLabels';
import { getRowLabel } from '@/reports/rowLabels';

import { SALES_BREAKDOWNS } from './salesBreakdowns';

function MoverLists({ query }: { query: ReportQuery & { groupBy: MoverBreakdown } }): ReactElement {
  const { groupBy } = query;
  const wording = useWording(query);
  const { t, format } = wording;
  const openRecords = useOpenRecords('sales', query);
  const result = useSalesMovers(query);

  function renderList(movers: Schemas['SalesMovers'], side: 'risers' | 'fallers'): ReactElement {
    const sizes = [...movers.risers, ...movers.fallers].map(({ change }) => Math.abs(change));
    const tone = side === 'risers' ? 'success' : 'error';
    const period = formatComparisonPeriod(format, movers);
    return (
      <Stack gap="sm">
        <SectionHeader
          title={t(`reports.sales.${side}`)}
          caption={t('reports.sales.against', { period })}
        />
        <ListCard>
          {movers[side].map((mover) => {
            const label = getRowLabel(SALES_BREAKDOWNS[groupBy], mover, wording);
            return (
              <RankedRow
                key={mover.key}
                label={label}
                caption={t('reports.sales.fromTo', {
                  from: format.amount(mover.comparisonValue),
                  to: format.amount(mover.netSales),
                })}
                value={format.amount(mover.change, { signed: true })}
                valueTone={tone}
                barValue={Math.abs(mover.change) / Math.max(...sizes)}
                barTone={tone}
                onPress={() =>
                  openRecords({ groupBy, key: mover.key, title: label, figure: 'netSales' })
                }
              />
            );
          })}
          {movers[side].length === 0 && <ListRow titleTone="muted" title={t('common.none')} />}
        </ListCard>
      </Stack>
    );
  }

  return (
    <ResultView result={result}>
      {(movers) => (
        <Grid columns={1} wideColumns={2}>
          {renderList(movers, 'risers')}
          {renderList(movers, 'fallers')}
        </Grid>
      )}
    </ResultView>
  );
}

export function SalesMovers({ query }: PanelProps<'sales'>): ReactElement {
  const { t } = useTranslation();
  const [groupBy, setGroupBy] = useState<MoverBreakdown>('item');

  return (
    <>
      <Row>
        <SelectPill
          icon="layers-outline"
          label={t('reports.sales.moversBy')}
          options={MOVER_BREAKDOWNS.map((value) => ({ value, label: t(`reports.views.${value}`) }))}
          value={groupBy}
          onChange={setGroupBy}
        />
      </Row>
      <MoverLists key={groupBy} query={{ ...query, groupBy }} />
    </>
  );
}
