import { DRAWER_CLASSES, getEntryType } from '@domain/cash/cashEntries';
import { compareNames } from '@domain/compare';
import type { CashEntryType } from '@domain/enums';
import { cashMutations } from '@domain/mutations/cashMutations';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DrawerField } from '@/components/transactions/DrawerField';
import {
  Button,
  FormAmountField,
  FormChipField,
  FormSelectField,
  FormTextField,
  Sheet,
  useZodForm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecords, useSyncActions } from '@/sync/hooks';

import { useAccountOptions } from './useAccountOptions';
import { useEntryDefaults } from './useEntryDefaults';

export function CashEntrySheet({
  type,
  onClose,
}: {
  type: CashEntryType;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { branch, can } = useSession();
  const { enqueueMutation } = useSyncActions();
  const accountOptions = useAccountOptions();
  const { control, handleSubmit, formState } = useZodForm(
    cashMutations['cashEntry.create'].payload,
    useEntryDefaults(),
  );
  const account = useWatch({ control, name: 'account' });
  const drawer = useController({ control, name: 'shiftId' }).field;

  const categoryOptions = useRecords('cashCategory')
    .filter(({ archived, cashClass }) => !archived && getEntryType(cashClass) === type)
    .filter(({ cashClass }) => can('manageCash') || DRAWER_CLASSES.includes(cashClass))
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => compareNames(first.label, second.label));

  const save = handleSubmit(async (payload) => {
    await enqueueMutation('cashEntry.create', payload);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t(`cash.entry.titles.${type}`)}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormAmountField control={control} name="amount" label={t('common.amount')} />
      <FormSelectField
        control={control}
        name="categoryId"
        label={t('cash.entry.category')}
        options={categoryOptions}
      />
      {can('manageCash') && (
        <FormChipField
          control={control}
          name="account"
          label={t('cash.entry.account')}
          options={accountOptions}
        />
      )}
      {can('manageCash') && account === 'cash' && (
        <DrawerField branchId={branch.id} value={drawer.value ?? null} onChange={drawer.onChange} />
      )}
      <FormTextField control={control} name="note" label={t('common.note')} />
    </Sheet>
  );
}
