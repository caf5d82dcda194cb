import { cashMutations } from '@domain/mutations/cashMutations';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOpeningBalances } from '@/api/cash';
import { Button, FormAmountField, FormChipField, Sheet, Text, useZodForm } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useSyncActions } from '@/sync/hooks';

import { useAccountOptions } from './useAccountOptions';
import { useEntryDefaults } from './useEntryDefaults';

export function OpeningBalanceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { enqueueMutation } = useSyncActions();
  const accountOptions = useAccountOptions();
  const defaults = useEntryDefaults();
  const { control, handleSubmit, formState } = useZodForm(
    cashMutations['cashEntry.addOpeningBalance'].payload,
    defaults,
  );
  const account = useWatch({ control, name: 'account' });
  const recordedBalance = useOpeningBalances(defaults.branchId, { enabled: true }).data?.[account];

  const save = handleSubmit(async (payload) => {
    await enqueueMutation('cashEntry.addOpeningBalance', payload);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('cash.balance.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Text tone="muted">{t('cash.balance.message')}</Text>
      <FormChipField
        control={control}
        name="account"
        label={t('cash.entry.account')}
        options={accountOptions}
      />
      <FormAmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        warning={
          recordedBalance
            ? t('cash.balance.recorded', { amount: format.money(recordedBalance) })
            : undefined
        }
      />
    </Sheet>
  );
}
