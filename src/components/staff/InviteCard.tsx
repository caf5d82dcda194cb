import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResendInvite, useRevokeInvite, type Invite } from '@/api/staff';
import { Badge, Button, Card, ListRow, Row, useConfirm } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useNow } from '@/sync/hooks';

import { useAccessSummary } from './useAccessSummary';
import { useInviteFeedback } from './useInviteFeedback';

function InviteStatusBadge({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  if (!invite.isSent)
    return <Badge tone="error" icon="alert-circle-outline" label={t('staff.invite.notSent')} />;
  if (new Date(invite.expiresAt) <= now)
    return <Badge tone="warning" icon="time-outline" label={t('staff.invite.expired')} />;
  return (
    <Badge
      tone="brand"
      label={t('staff.invite.validUntil', { date: format.date(invite.expiresAt, 'dayMonth') })}
    />
  );
}

export function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const summarizeAccess = useAccessSummary();
  const showFeedback = useInviteFeedback();
  const resendInvite = useResendInvite(invite.id);
  const revokeInvite = useRevokeInvite(invite.id);

  async function revokeIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staff.invite.revokeTitle'),
      message: t('staff.invite.revokeMessage', { email: invite.email }),
      confirmLabel: t('staff.invite.revokeAction'),
      destructive: true,
    });
    if (isConfirmed) await revokeInvite.mutateAsync();
  }

  return (
    <Card gap="none">
      <Row>
        <InviteStatusBadge invite={invite} />
      </Row>
      <ListRow icon="mail-outline" title={invite.email} subtitle={summarizeAccess(invite)} />
      <Row gap="sm">
        <Button
          flex
          size="small"
          variant="dangerGhost"
          label={t('staff.invite.revoke')}
          onPress={revokeIfConfirmed}
        />
        <Button
          flex
          size="small"
          variant="secondary"
          label={t('staff.invite.resend')}
          onPress={async () => showFeedback(await resendInvite.mutateAsync())}
        />
      </Row>
    </Card>
  );
}
