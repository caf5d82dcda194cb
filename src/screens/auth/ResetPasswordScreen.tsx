import { passwordResetInput, type PasswordResetInput } from '@domain/accountInputs';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logIn, requestPasswordReset, resetPassword } from '@/api/account';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestErrorBanner } from '@/components/auth/RequestErrorBanner';
import { useAuthRequest } from '@/components/auth/useAuthRequest';
import { Button, FormTextField, useToast, useZodForm } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';

import type { SignInScreenProps } from './routes';

export function ResetPasswordScreen({
  navigation,
  route,
}: SignInScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const services = useServices();
  const { startSession } = useAccount();
  const { control, handleSubmit, setFocus } = useZodForm(passwordResetInput, {
    email,
    code: '',
    password: '',
  });

  // The code works once, so a retry after a failed sign-in must not send it again.
  const savedPassword = useRef<string | null>(null);
  const { send, isPending, error } = useAuthRequest(async (input: PasswordResetInput) => {
    if (savedPassword.current !== input.password) await resetPassword(services, input);
    savedPassword.current = input.password;
    await startSession(await logIn(services, { email, password: input.password }));
  });
  const submit = (): void => void handleSubmit(send)();

  async function resendCode(): Promise<void> {
    await requestPasswordReset(services, email);
    toast.show(t('account.reset.resent'));
  }

  return (
    <AuthLayout
      title={t('account.reset.codeTitle')}
      message={t('account.reset.codeMessage', { email })}
      onBack={navigation.goBack}
      action={<Button label={t('account.reset.action')} loading={isPending} onPress={submit} />}
      footnote={<Button variant="ghost" label={t('account.reset.resend')} onPress={resendCode} />}
    >
      <RequestErrorBanner error={error} onRetry={submit} />
      <FormTextField
        control={control}
        name="code"
        kind="code"
        autoComplete="one-time-code"
        label={t('account.reset.code')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        kind="password"
        autoComplete="new-password"
        label={t('account.reset.newPassword')}
        hint={t('account.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}
