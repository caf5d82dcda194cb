import { cashMutations } from '@domain/mutations/cashMutations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormAmountField, FormTextField, Sheet, useZodForm } from '@/components/ui';
import { useSyncActions } from '@/sync/hooks';

interface CloseShiftSheetProps {
  shiftId: string;
  onShiftClosed: () => void;
  onClose: () => void;
}

/** It shows no expected amount: the cashier counts first. */
export function CloseShiftSheet({
  shiftId,
  onShiftClosed,
  onClose,
}: CloseShiftSheetProps): ReactElement {
  const { t } = useTranslation();
  const { enqueueMutation } = useSyncActions();
  const { control, handleSubmit, formState } = useZodForm(cashMutations['shift.close'].payload, {
    id: shiftId,
    countedCash: null,
    note: '',
  });

  const closeShift = handleSubmit(async (payload) => {
    await enqueueMutation('shift.close', payload);
    onShiftClosed();
  });

  return (
    <Sheet
      visible
      title={t('cash.closing.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('cash.closing.action')} onPress={closeShift} />}
    >
      <FormAmountField
        control={control}
        name="countedCash"
        label={t('cash.closing.amount')}
        hint={t('cash.closing.hint')}
      />
      <FormTextField control={control} name="note" multiline label={t('common.note')} />
    </Sheet>
  );
}
