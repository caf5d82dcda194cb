import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, ErrorBanner, IconTile, Row, Sheet, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { colors } from '@/theme';

import type { Download } from './useDownload';

const BYTES_PER_KILOBYTE = 1_000;

export function DownloadSheet({ download }: { download: Download }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { progress, start, cancel } = download;
  if (!progress) return null;

  const { target, byteCount, error } = progress;
  const size = format.quantity(Math.ceil(byteCount / BYTES_PER_KILOBYTE));
  const status =
    byteCount > 0 ? t('reports.download.received', { size }) : t('reports.download.preparing');

  return (
    <Sheet
      visible
      title={t(error ? 'reports.download.failed' : 'reports.download.running')}
      onClose={cancel}
      footer={
        <>
          {error && (
            <Button label={t('common.retry')} icon="refresh" onPress={() => start(target)} />
          )}
          <Button label={t('common.cancel')} variant="secondary" onPress={cancel} />
        </>
      }
    >
      <Row gap="md">
        <IconTile icon="document-attach-outline" tone={error ? 'error' : 'brand'} />
        <Stack flex gap="none">
          <Text variant="label">{target.fileName}</Text>
          {!error && (
            <Text variant="caption" tone="muted">
              {status}
            </Text>
          )}
        </Stack>
        {!error && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      </Row>
      <ErrorBanner error={error} />
    </Sheet>
  );
}
