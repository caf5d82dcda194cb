import type { BusinessChanges } from '@domain/accountInputs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateBusiness } from '@/api/settings';
import { Button, ErrorBanner, Screen, useToast, useUnsavedChangesGuard } from '@/components/ui';

interface BusinessFormScreenProps {
  title: string;
  isDirty: boolean;
  handleSubmit: (onValid: (changes: BusinessChanges) => void) => () => Promise<void>;
  children: ReactNode;
}

/** Saves a form of business settings and then goes back. */
export function BusinessFormScreen({
  title,
  isDirty,
  handleSubmit,
  children,
}: BusinessFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const updateBusiness = useUpdateBusiness();
  const { allowLeave } = useUnsavedChangesGuard(isDirty);

  function finishSave(): void {
    toast.show(t('common.saved'));
    allowLeave();
    navigation.goBack();
  }
  const save = handleSubmit((changes) => updateBusiness.mutate(changes, { onSuccess: finishSave }));

  return (
    <Screen
      title={title}
      width="form"
      footer={
        <>
          <ErrorBanner error={updateBusiness.error} />
          <Button label={t('common.save')} loading={updateBusiness.isPending} onPress={save} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
