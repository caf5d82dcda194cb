import { inviteAcceptanceInput } from '@domain/staffInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestErrorBanner } from '@/components/auth/RequestErrorBanner';
import { useJoinRequest } from '@/components/auth/useJoinRequest';
import { Button, FormTextField, useZodForm } from '@/components/ui';

import type { OnboardingScreenProps } from './routes';

export function AcceptInviteScreen({
  navigation,
  account,
}: OnboardingScreenProps<'AcceptInvite'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(inviteAcceptanceInput, { code: '' });
  const { send, isPending, error } = useJoinRequest(account, (api, body: { code: string }) =>
    api.POST('/invites/accept', { body }),
  );
  const submit = (): void => void handleSubmit(send)();

  return (
    <AuthLayout
      title={t('account.invite.title')}
      message={t('account.invite.message', { email: account.user.email })}
      onBack={navigation.goBack}
      action={<Button label={t('account.invite.action')} loading={isPending} onPress={submit} />}
    >
      <RequestErrorBanner error={error} onRetry={submit} />
      <FormTextField
        control={control}
        name="code"
        kind="code"
        autoComplete="one-time-code"
        label={t('account.invite.code')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}
