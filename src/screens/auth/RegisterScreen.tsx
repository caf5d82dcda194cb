import { registerInput, type RegisterInput } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { registerAccount } from '@/api/account';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestErrorBanner } from '@/components/auth/RequestErrorBanner';
import { useAuthRequest } from '@/components/auth/useAuthRequest';
import { Button, FormTextField, useZodForm } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';

import type { SignInScreenProps } from './routes';

export function RegisterScreen({ navigation }: SignInScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { startSession } = useAccount();
  const { control, handleSubmit, setFocus } = useZodForm(registerInput, {
    name: '',
    email: '',
    password: '',
  });
  const { send, isPending, error } = useAuthRequest(async (input: RegisterInput) =>
    startSession(await registerAccount(services, input)),
  );
  const submit = (): void => void handleSubmit(send)();

  return (
    <AuthLayout
      title={t('account.register.title')}
      message={t('account.register.message')}
      onBack={navigation.goBack}
      action={<Button label={t('account.register.action')} loading={isPending} onPress={submit} />}
    >
      <RequestErrorBanner error={error} onRetry={submit} />
      <FormTextField
        control={control}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('account.register.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('common.email')}
        hint={t('account.register.emailHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        kind="password"
        autoComplete="new-password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </AuthLayout>
  );
}
