import type { ExportName } from '@domain/reports/definitions';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { DownloadSheet } from '@/components/download/DownloadSheet';
import { Button, IconButton, Screen, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';
import { formatPeriod } from '@/reports/periodLabels';
import { useNamingPreset, useReportFilters } from '@/reports/useReportFilters';
import { useIsWideLayout } from '@/theme';

import { FilterBar } from './FilterBar';
import { useReportDownload } from './useReportDownload';

interface ReportFrameProps {
  title: string;
  /** The ZIP that the screen downloads, if any. */
  exportName?: ExportName;
  hasComparison?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The title, filters, pull to refresh and download that all report screens share. */
export function ReportFrame({
  title,
  exportName,
  hasComparison,
  scrollRef,
  children,
}: ReportFrameProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWideLayout();
  const queryClient = useQueryClient();
  const query = useReportFilters();
  const { download, startDownload } = useReportDownload(query);
  const isNamedByPreset = useNamingPreset() !== null;
  const isMonthEnd = exportName === 'month-end';

  return (
    <Screen
      title={title}
      subtitle={isNamedByPreset ? formatPeriod(format, query) : undefined}
      actions={
        exportName && (
          <IconButton
            icon="download-outline"
            label={t('common.download')}
            onPress={() => startDownload(exportName)}
          />
        )
      }
      toolbar={<FilterBar hasComparison={hasComparison} />}
      scrollRef={scrollRef}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['reports'] })}
    >
      {children}
      {exportName && (
        <Stack align={isWide ? 'flex-start' : 'stretch'}>
          <Button
            variant="secondary"
            icon="download-outline"
            label={t(isMonthEnd ? 'reports.download.monthEnd' : 'reports.download.report')}
            onPress={() => startDownload(exportName)}
          />
        </Stack>
      )}
      <DownloadSheet download={download} />
    </Screen>
  );
}
