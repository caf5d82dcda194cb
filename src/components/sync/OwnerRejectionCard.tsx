import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolveRejection } from '@/api/rejectedMutations';
import type { RejectedMutation } from '@/api/types';
import { Button, useConfirm, useToast } from '@/components/ui';
import { useErrorMessage } from '@/i18n';
import { useIsOnline, useRecord } from '@/sync/hooks';

import { RejectionCard } from './RejectionCard';

export function OwnerRejectionCard({ rejection }: { rejection: RejectedMutation }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const author = useRecord('staff', rejection.staffId);
  const { mutateAsync: resolveRejection } = useResolveRejection(rejection.id);

  async function resolveAfterConfirmation(action: 'record' | 'dismiss'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`sync.review.${action}.title`),
      message: t(`sync.review.${action}.message`),
      confirmLabel: t(`sync.review.${action}.action`),
      destructive: action === 'dismiss',
    });
    if (!isConfirmed) return;
    await resolveRejection(action);
    toast.show(t(`sync.review.${action}.done`));
  }

  // The usual wording of these two addresses the author, not the Owner.
  const { code } = rejection.error;
  const isAboutAccess = code === 'staff_deactivated' || code === 'permission_denied';

  return (
    <RejectionCard
      mutation={rejection}
      authorName={author?.name}
      reason={isAboutAccess ? t(`sync.review.reasons.${code}`) : getErrorMessage(rejection.error)}
    >
      <Button
        flex
        size="small"
        variant="dangerGhost"
        disabled={!isOnline}
        label={t('sync.review.dismiss.action')}
        onPress={() => resolveAfterConfirmation('dismiss')}
      />
      <Button
        flex
        size="small"
        disabled={!isOnline}
        label={t('sync.review.record.action')}
        onPress={() => resolveAfterConfirmation('record')}
      />
    </RejectionCard>
  );
}
