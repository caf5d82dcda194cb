import { PAYMENT_METHODS } from '@domain/enums';
import {
  buildReversalPayments,
  calculateReversal,
  getRefundableQty,
  resolveReversedRanges,
} from '@domain/sales/reversal';
import { refundInput } from '@domain/sales/saleInputs';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useRefundSale, type SaleWithReversals } from '@/api/sales';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import {
  FormSwitchField,
  FormTextField,
  KeyValueRow,
  SelectField,
  Sheet,
  Stack,
  useToast,
  useZodForm,
} from '@/components/ui';
import { useFormat } from '@/i18n';

import { DrawerField } from './DrawerField';
import { RefundLineRow } from './RefundLineRow';
import { useReversalShift } from './useReversalShift';

const refundForm = refundInput.pick({ id: true, reason: true, restock: true, method: true });
const STOCK_LINE_TYPES = ['product', 'drug', 'compound'];

interface RefundSheetProps {
  sale: SaleWithReversals;
  onClose: () => void;
}

export function RefundSheet({ sale, onClose }: RefundSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const refundSale = useRefundSale(sale.id);
  const [shiftId, setShiftId] = useReversalShift(sale);
  const [quantities, setQuantities] = useState<Record<string, number>>({});
  // One id for as long as the sheet is open, so that a retry refunds once.
  const [id] = useState(() => createUuid());
  const { control, handleSubmit, setValue, formState } = useZodForm(refundForm, {
    id,
    reason: '',
    restock: true,
  });
  const method = useWatch({ control, name: 'method' });

  const rows = sale.lines
    .map((line) => ({
      line,
      refundableQty: getRefundableQty(sale, line),
      qty: quantities[line.id] ?? 0,
    }))
    .filter((row) => row.refundableQty > 0);
  const chosenRows = rows.filter((row) => row.qty > 0);
  const lines = chosenRows.map(({ line, qty }) => ({ lineId: line.id, qty }));
  const isValid = lines.length > 0 && rows.every((row) => row.qty <= row.refundableQty);
  const total = isValid ? calculateReversal(sale, resolveReversedRanges(sale, lines)).total : 0;
  const payments = buildReversalPayments(sale, total, method);

  const submitForm = handleSubmit(async (values) => {
    await refundSale.mutateAsync({ ...values, lines, shiftId });
    onClose();
    toast.show(t('transactions.refund.done'));
  });

  const footer = (
    <>
      {payments.map((payment) => (
        <KeyValueRow
          key={payment.method}
          label={t(`common.paymentMethods.${payment.method}`)}
          value={format.amount(-payment.amount)}
        />
      ))}
      <OnlineSubmitButton
        variant="danger"
        label={t('transactions.refund.confirm', { amount: format.money(-total) })}
        disabled={!isValid}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t('transactions.refund.title')}
      hasUnsavedChanges={formState.isDirty || lines.length > 0}
      footer={footer}
      onClose={onClose}
    >
      <Stack gap="none">
        {rows.map((row) => (
          <RefundLineRow
            key={row.line.id}
            {...row}
            onChange={(qty) => setQuantities({ ...quantities, [row.line.id]: qty })}
          />
        ))}
      </Stack>
      {chosenRows.some(({ line }) => STOCK_LINE_TYPES.includes(line.itemType)) && (
        <FormSwitchField
          control={control}
          name="restock"
          label={t('transactions.refund.restock')}
          hint={t('transactions.refund.restockHint')}
        />
      )}
      <FormTextField control={control} name="reason" label={t('transactions.reversal.reason')} />
      <SelectField
        label={t('transactions.refund.method')}
        value={method ?? 'original'}
        options={[
          { value: 'original', label: t('transactions.refund.originalMethod') },
          ...PAYMENT_METHODS.map((value) => ({
            value,
            label: t(`common.paymentMethods.${value}`),
          })),
        ]}
        onChange={(value) => setValue('method', value === 'original' ? undefined : value)}
      />
      {payments.some((payment) => payment.method === 'cash') && (
        <DrawerField branchId={sale.branchId} value={shiftId} onChange={setShiftId} />
      )}
    </Sheet>
  );
}
