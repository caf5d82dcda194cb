import { passwordChangeInput } from '@domain/accountInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangePassword } from '@/api/sessions';
import {
  Button,
  ErrorBanner,
  FormTextField,
  Sheet,
  Text,
  useToast,
  useZodForm,
} from '@/components/ui';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const changePassword = useChangePassword();
  const { control, handleSubmit } = useZodForm(passwordChangeInput, {
    currentPassword: '',
    password: '',
  });

  const save = handleSubmit((values) =>
    changePassword.mutate(values, {
      onSuccess: () => {
        toast.show(t('settings.password.changed'));
        onClose();
      },
    }),
  );

  return (
    <Sheet
      visible
      title={t('settings.password.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={changePassword.error} />
          <Button label={t('common.save')} loading={changePassword.isPending} onPress={save} />
        </>
      }
    >
      <Text tone="muted">{t('settings.password.message')}</Text>
      <FormTextField
        control={control}
        name="currentPassword"
        kind="password"
        autoComplete="current-password"
        label={t('settings.password.current')}
      />
      <FormTextField
        control={control}
        name="password"
        kind="password"
        autoComplete="new-password"
        label={t('account.reset.newPassword')}
        hint={t('account.passwordHint')}
      />
    </Sheet>
  );
}
