import { cashMutations } from '@domain/mutations/cashMutations';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DrawerField } from '@/components/transactions/DrawerField';
import {
  Button,
  FormAmountField,
  FormChipField,
  FormTextField,
  Sheet,
  useZodForm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useSyncActions } from '@/sync/hooks';

import { useAccountOptions } from './useAccountOptions';
import { useEntryDefaults } from './useEntryDefaults';

/** A bank deposit. An Owner can choose any two accounts. */
export function TransferSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { branch, can } = useSession();
  const { enqueueMutation } = useSyncActions();
  const accountOptions = useAccountOptions();
  const { control, handleSubmit, formState } = useZodForm(
    cashMutations['cashEntry.transfer'].payload,
    { ...useEntryDefaults(), toAccount: 'bank' },
  );
  const accounts = useWatch({ control, name: ['account', 'toAccount'] });
  const drawer = useController({ control, name: 'shiftId' }).field;

  const save = handleSubmit(async (payload) => {
    await enqueueMutation('cashEntry.transfer', payload);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('cash.transfer.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t('cash.transfer.hint')}
      />
      {can('manageCash') && (
        <>
          <FormChipField
            control={control}
            name="account"
            label={t('cash.transfer.from')}
            options={accountOptions}
          />
          <FormChipField
            control={control}
            name="toAccount"
            label={t('cash.transfer.to')}
            options={accountOptions}
          />
          {accounts.includes('cash') && (
            <DrawerField
              branchId={branch.id}
              value={drawer.value ?? null}
              onChange={drawer.onChange}
            />
          )}
        </>
      )}
      <FormTextField control={control} name="note" label={t('common.note')} />
    </Sheet>
  );
}
