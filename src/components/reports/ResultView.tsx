import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersistedQueryResult } from '@/api/usePersistedQuery';
import { Banner, QueryView, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';
import { opacities } from '@/theme';

interface ResultViewProps<Data> {
  result: PersistedQueryResult<Data>;
  skeleton?: ReactElement;
  /** Says when a result shown offline was fetched. One part of a screen does so for all. */
  hasOfflineNotice?: boolean;
  children: (data: Data) => ReactNode;
}

export function OfflineNotice({
  result,
}: {
  result: PersistedQueryResult<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!result.savedAt) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('reports.offline', { time: format.dateTime(result.savedAt) })}
      action={{ label: t('common.retry'), onPress: result.refetch }}
    />
  );
}

/** Draws a report query's states. The earlier result fades while one for other filters loads. */
export function ResultView<Data>({
  result,
  skeleton,
  hasOfflineNotice,
  children,
}: ResultViewProps<Data>): ReactElement {
  const { isPlaceholderData } = result;

  return (
    <QueryView query={result} skeleton={skeleton}>
      {(data) => (
        <Stack
          aria-busy={isPlaceholderData}
          style={isPlaceholderData && { opacity: opacities.disabled }}
        >
          {hasOfflineNotice && <OfflineNotice result={result} />}
          {children(data)}
        </Stack>
      )}
    </QueryView>
  );
}
