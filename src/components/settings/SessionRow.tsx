import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndSession, type SessionSummary } from '@/api/sessions';
import { Badge, IconButton, ListRow, useConfirm } from '@/components/ui';
import { useFormat } from '@/i18n';

export function SessionRow({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const endSession = useEndSession();
  const name = session.deviceName || t('settings.devices.unnamed');

  async function signOutIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.devices.signOutTitle', { name }),
      message: t('settings.devices.signOutMessage'),
      confirmLabel: t('navigation.signOut'),
      destructive: true,
    });
    if (isConfirmed) await endSession.mutateAsync(session.id);
  }

  if (session.isCurrent) {
    return (
      <ListRow
        icon="phone-portrait-outline"
        title={name}
        trailing={<Badge tone="success" label={t('settings.devices.current')} />}
      />
    );
  }
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={name}
      subtitle={t('settings.devices.lastUsed', { time: format.relativeTime(session.lastUsedAt) })}
      action={
        <IconButton
          icon="log-out-outline"
          variant="plain"
          tone="error"
          label={t('settings.devices.signOut', { name })}
          onPress={signOutIfConfirmed}
        />
      }
    />
  );
}
