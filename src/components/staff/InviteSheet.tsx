import { inviteInput } from '@domain/staffInputs';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateInvite } from '@/api/staff';
import { Button, ErrorBanner, FormTextField, Sheet, useZodForm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

import { AccessFields } from './AccessFields';
import { useInviteFeedback } from './useInviteFeedback';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { branch } = useSession();
  const createInvite = useCreateInvite();
  const showFeedback = useInviteFeedback();
  const { control, handleSubmit, formState } = useZodForm(inviteInput, {
    email: '',
    role: 'cashier',
    branchIds: [branch.id],
  });
  const role = useController({ control, name: 'role' });
  const branchIds = useController({ control, name: 'branchIds' });

  const send = handleSubmit((input) =>
    createInvite.mutate(input, {
      onSuccess: (invite) => {
        showFeedback(invite);
        onClose();
      },
    }),
  );

  return (
    <Sheet
      visible
      title={t('staff.invite.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <ErrorBanner error={createInvite.error} />
          <Button
            icon="paper-plane-outline"
            label={t('staff.invite.send')}
            loading={createInvite.isPending}
            onPress={send}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('common.email')}
        hint={t('staff.invite.emailHint')}
      />
      <AccessFields
        role={role.field.value}
        branchIds={branchIds.field.value}
        branchError={branchIds.fieldState.error?.message}
        onRoleChange={role.field.onChange}
        onBranchesChange={branchIds.field.onChange}
      />
    </Sheet>
  );
}
