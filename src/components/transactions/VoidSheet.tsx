import { voidInput } from '@domain/sales/saleInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVoidSale } from '@/api/sales';
import type { Sale } from '@/api/types';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { FormTextField, Sheet, Text, useToast, useZodForm } from '@/components/ui';
import { useFormat } from '@/i18n';

import { DrawerField } from './DrawerField';
import { useReversalShift } from './useReversalShift';

export function VoidSheet({ sale, onClose }: { sale: Sale; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const voidSale = useVoidSale(sale.id);
  const [shiftId, setShiftId] = useReversalShift(sale);
  const { control, handleSubmit, formState } = useZodForm(voidInput, { reason: '' });
  const hasCash = sale.payments.some((payment) => payment.method === 'cash');

  const submitForm = handleSubmit(async ({ reason }) => {
    await voidSale.mutateAsync({ reason, shiftId });
    onClose();
    toast.show(t('transactions.void.done'));
  });

  return (
    <Sheet
      visible
      title={t('transactions.void.title', { number: sale.number })}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <OnlineSubmitButton
          variant="danger"
          label={t('transactions.void.confirm')}
          onPress={submitForm}
        />
      }
    >
      <Text tone="muted">
        {t('transactions.void.consequence', { amount: format.money(sale.total) })}
      </Text>
      <FormTextField control={control} name="reason" label={t('transactions.reversal.reason')} />
      {hasCash && <DrawerField branchId={sale.branchId} value={shiftId} onChange={setShiftId} />}
    </Sheet>
  );
}
