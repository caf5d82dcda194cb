import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, IconTile, KeyValueRow, Stack, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useNow, useSyncActions, useSyncState } from '@/sync/hooks';

import { useSyncSummary } from './useSyncSummary';

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { refresh } = useSyncActions();
  const { kind, tone, icon } = useSyncSummary();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const prefix = useSyncState((_state, { client }) => client.registration.device?.prefix);

  return (
    <Card>
      <Stack align="center" gap="xs">
        <IconTile round icon={icon} tone={tone} size={56} />
        <Text role="heading" aria-level={2} variant="section" align="center">
          {t(`sync.summary.${kind}.title`)}
        </Text>
        <Text tone="muted" align="center">
          {t(`sync.summary.${kind}.message`)}
        </Text>
      </Stack>
      <Divider />
      <Stack gap="none">
        {lastSyncedAt && (
          <KeyValueRow
            label={t('sync.status.lastSynced')}
            value={format.relativeTime(lastSyncedAt, now)}
          />
        )}
        {prefix && <KeyValueRow label={t('sync.status.devicePrefix')} value={prefix} />}
      </Stack>
      <Button variant="secondary" icon="sync" label={t('sync.status.syncNow')} onPress={refresh} />
    </Card>
  );
}
