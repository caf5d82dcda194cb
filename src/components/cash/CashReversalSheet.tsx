import { cashReversalInput } from '@domain/cash/cashInputs';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReverseCashEntry } from '@/api/cash';
import type { CashEntry } from '@/api/types';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { DrawerField } from '@/components/transactions/DrawerField';
import { FormTextField, Sheet, Text, useZodForm } from '@/components/ui';
import { useOpenShifts } from '@/contexts/useOpenShifts';
import { useFormat } from '@/i18n';

import { useEntryDefaults } from './useEntryDefaults';

export function CashReversalSheet({
  entry,
  onClose,
}: {
  entry: CashEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reverseEntry = useReverseCashEntry(entry.id);
  const openShift = useOpenShifts(entry.branchId).find((shift) => shift.id === entry.shiftId);
  const { control, handleSubmit, formState } = useZodForm(cashReversalInput, {
    id: useEntryDefaults().id,
    reason: '',
    shiftId: openShift?.id ?? null,
  });
  const drawer = useController({ control, name: 'shiftId' }).field;
  const affectsDrawer =
    entry.transferId !== null ||
    (entry.account === 'cash' && entry.cashClass !== 'opening_balance');

  const reverse = handleSubmit(async (input) => {
    await reverseEntry.mutateAsync(input);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('cash.reversal.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <OnlineSubmitButton variant="danger" label={t('cash.reversal.confirm')} onPress={reverse} />
      }
    >
      <Text tone="muted">
        {t('cash.reversal.message', { amount: format.money(-entry.amount, { signed: true }) })}
      </Text>
      <FormTextField control={control} name="reason" label={t('cash.reversal.reason')} />
      {affectsDrawer && (
        <DrawerField
          branchId={entry.branchId}
          value={drawer.value ?? null}
          onChange={drawer.onChange}
        />
      )}
    </Sheet>
  );
}
