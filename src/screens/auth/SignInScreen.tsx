import { loginInput, type LoginInput } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logIn } from '@/api/account';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { RequestErrorBanner } from '@/components/auth/RequestErrorBanner';
import { useAuthRequest } from '@/components/auth/useAuthRequest';
import {
  Banner,
  Button,
  Divider,
  FormTextField,
  Row,
  Stack,
  Text,
  useZodForm,
} from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { useErrorMessage } from '@/i18n';

import type { SignInScreenProps } from './routes';

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { SignInShortcuts, ...server } = useServices();
  const { state, startSession } = useAccount();
  const { control, handleSubmit, getValues, setFocus } = useZodForm(loginInput, {
    email: '',
    password: '',
  });
  const { send, isPending, error } = useAuthRequest(async (input: LoginInput) =>
    startSession(await logIn(server, input)),
  );
  const submit = (): void => void handleSubmit(send)();
  const signOutReason = state.status === 'signedOut' && !error ? state.error : undefined;

  return (
    <AuthLayout
      showsBrand
      title={t('account.signIn.title')}
      message={t('account.signIn.message')}
      action={<Button label={t('account.signIn.action')} loading={isPending} onPress={submit} />}
      footnote={
        <>
          <Divider />
          <Stack gap="none">
            <Text variant="label" tone="muted" align="center">
              {t('account.signIn.newUser')}
            </Text>
            <Button
              variant="ghost"
              label={t('account.signIn.register')}
              onPress={() => navigation.navigate('Register')}
            />
          </Stack>
          {SignInShortcuts && (
            <SignInShortcuts onSignIn={(email, password) => void send({ email, password })} />
          )}
        </>
      }
    >
      {signOutReason ? <Banner tone="warning" message={getErrorMessage(signOutReason)} /> : null}
      <RequestErrorBanner error={error} onRetry={submit} />
      <FormTextField
        control={control}
        name="email"
        kind="email"
        label={t('common.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <Stack gap="none">
        <FormTextField
          control={control}
          name="password"
          kind="password"
          label={t('account.password')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Row justify="flex-end">
          <Button
            variant="ghost"
            size="small"
            label={t('account.signIn.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
        </Row>
      </Stack>
    </AuthLayout>
  );
}
