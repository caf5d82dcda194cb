import { passwordResetRequestInput, type PasswordResetRequestInput } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestPasswordReset } from '@/api/account';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestErrorBanner } from '@/components/auth/RequestErrorBanner';
import { useAuthRequest } from '@/components/auth/useAuthRequest';
import { Button, FormTextField, useZodForm } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

import type { SignInScreenProps } from './routes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: SignInScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { control, handleSubmit } = useZodForm(passwordResetRequestInput, route.params);
  const { send, isPending, error } = useAuthRequest(
    async ({ email }: PasswordResetRequestInput) => {
      await requestPasswordReset(services, email);
      navigation.navigate('ResetPassword', { email });
    },
  );
  const submit = (): void => void handleSubmit(send)();

  return (
    <AuthLayout
      title={t('account.reset.title')}
      message={t('account.reset.message')}
      onBack={navigation.goBack}
      action={<Button label={t('account.reset.sendCode')} loading={isPending} onPress={submit} />}
    >
      <RequestErrorBanner error={error} onRetry={submit} />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('common.email')}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}
