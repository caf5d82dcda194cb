import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '@/components/ui';
import { useErrorMessage } from '@/i18n';
import { useSyncActions } from '@/sync/hooks';
import type { QueuedMutation } from '@/sync/queuedMutation';

import { RejectionCard } from './RejectionCard';

/** A write of this device that the server refused or keeps failing on. */
export function LocalRejectionCard({ mutation }: { mutation: QueuedMutation }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { retryMutation, dismissMutation } = useSyncActions();
  const { id, state } = mutation;

  async function removeFromList(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.status.removeTitle'),
      message: t('sync.status.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) await dismissMutation(id);
  }

  return (
    <RejectionCard
      mutation={mutation}
      reason={state.status === 'rejected' ? getErrorMessage(state.error) : t('sync.status.failing')}
    >
      {state.status === 'rejected' && (
        <Button
          flex
          size="small"
          variant="dangerGhost"
          label={t('common.remove')}
          onPress={removeFromList}
        />
      )}
      <Button
        flex
        size="small"
        variant="secondary"
        label={t('common.retry')}
        onPress={() => retryMutation(id)}
      />
    </RejectionCard>
  );
}
