import type { ReportName } from '@domain/reports/definitions';
import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReport, type Reports } from '@/api/reports';
import { ChipRow, Stack } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { AppParamList } from '@/navigation/types';
import type { REPORT_ROUTES, ReportDefinition, ViewName } from '@/reports/definition';
import { FIGURES, type FigureName } from '@/reports/figures';
import { useReportFilters } from '@/reports/useReportFilters';

import { Breakdown } from './Breakdown';
import { EmptyPeriod } from './EmptyPeriod';
import { FigureSheet } from './FigureSheet';
import { ReconciliationLine } from './ReconciliationLine';
import { ReportFrame } from './ReportFrame';
import { ReportSkeleton } from './ReportSkeleton';
import { ReportSummary } from './ReportSummary';
import { ResultView } from './ResultView';
import { useOpenRecords } from './useOpenRecords';
import { useViewScroll } from './useViewScroll';

type ReportRoute = (typeof REPORT_ROUTES)[ReportName];

/** Draws any report from its definition. The `view` param names the selected chip. */
export function ReportShell<Name extends ReportName>({
  definition,
}: {
  definition: ReportDefinition<Name>;
}): ReactElement {
  const { name } = definition;
  const { t } = useTranslation();
  const { can } = useSession();
  const navigation = useNavigation<NavigationProp<AppParamList, ReportRoute>>();
  const { params } = useRoute<RouteProp<AppParamList, ReportRoute>>();
  const filters = useReportFilters();
  const result = useReport(name, filters);
  // A result saved on an earlier day covers other dates than its preset does today.
  const query = result.savedAt ? { ...filters, ...result.data?.period } : filters;
  const openRecords = useOpenRecords(name, query);
  const [explainedFigure, setExplainedFigure] = useState<FigureName | null>(null);
  const { scrollRef, onViewsLayout, scrollToViews } = useViewScroll(params?.view !== undefined);

  const views = definition.views.filter(({ permission }) => !permission || can(permission));
  const view = views.find((candidate) => candidate.name === params?.view) ?? definition.views[0];

  function showView(viewName: ViewName): void {
    navigation.setParams({ view: viewName });
    scrollToViews();
  }

  function getFigureLink(figure: FigureName): (() => void) | undefined {
    const viewName = definition.keyFigures.find((keyFigure) => keyFigure.figure === figure)?.view;
    if (viewName) return () => showView(viewName);
    return FIGURES[figure].hasRecords ? () => openRecords({ figure }) : undefined;
  }

  function renderReport(report: Reports[Name]): ReactElement {
    if (definition.isEmpty?.(report) ?? report.rowCount === 0) return <EmptyPeriod name={name} />;

    const panelProps = { report, query, onExplain: setExplainedFigure };
    return (
      <>
        <ReportSummary definition={definition} {...panelProps} />
        <Stack gap="sm" onLayout={onViewsLayout}>
          <ChipRow
            label={t('reports.rows.breakdown')}
            options={views.map(({ name: value }) => ({
              value,
              label: t(`reports.views.${value}`),
            }))}
            value={view.name}
            onChange={(viewName) => navigation.setParams({ view: viewName })}
          />
          <Stack key={view.name}>
            {view.Panel && <view.Panel {...panelProps} />}
            {view.breakdown && (
              <Breakdown
                name={name}
                title={t(`reports.views.${view.name}`)}
                breakdown={view.breakdown}
                query={query}
                totals={report.totals}
              />
            )}
          </Stack>
        </Stack>
      </>
    );
  }

  return (
    <ReportFrame
      title={t(`reports.titles.${name as ReportName}`)}
      exportName={name}
      scrollRef={scrollRef}
    >
      <ResultView hasOfflineNotice result={result} skeleton={<ReportSkeleton />}>
        {renderReport}
      </ResultView>
      {result.data && <ReconciliationLine scope={query} report={name} />}
      {result.data && explainedFigure && (
        <FigureSheet
          figure={explainedFigure}
          report={result.data}
          onOpen={getFigureLink(explainedFigure)}
          onClose={() => setExplainedFigure(null)}
        />
      )}
    </ReportFrame>
  );
}
