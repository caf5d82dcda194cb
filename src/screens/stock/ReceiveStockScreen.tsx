import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePostDelivery } from '@/api/stock';
import {
  convertLineCost,
  COST_BASES,
  deliveryFormSchema,
  getLineTotal,
  sumLineTotals,
  toDeliveryInput,
  type CostBasis,
} from '@/components/stock/documents/deliveryFormModel';
import { DeliveryPayment } from '@/components/stock/documents/DeliveryPayment';
import { DocumentLines } from '@/components/stock/documents/DocumentLines';
import { DocumentScreen } from '@/components/stock/documents/DocumentScreen';
import { useDocumentContext } from '@/components/stock/documents/useDocumentContext';
import {
  Field,
  FormAmountField,
  FormDecimalField,
  FormTextField,
  Grid,
  SegmentedControl,
  useZodForm,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';

export function ReceiveStockScreen({ route }: ScreenProps<'ReceiveStock'>): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const postDelivery = usePostDelivery();
  const { branch, initialItems } = useDocumentContext(route.params);
  const form = useZodForm(deliveryFormSchema, {
    supplier: '',
    note: '',
    costBasis: 'unit',
    lines: initialItems.map((item) => ({ itemId: item.id, qty: null, cost: item.cost || null })),
    account: 'none',
    shiftId: null,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [lines, costBasis] = useWatch({ control, name: ['lines', 'costBasis'] });

  function changeCostBasis(nextBasis: CostBasis): void {
    if (nextBasis === costBasis) return;
    lines.forEach((line, index) => {
      form.setValue(`lines.${index}.cost`, convertLineCost(line, nextBasis));
    });
    form.setValue('costBasis', nextBasis);
  }

  function getTotalHint(index: number): string | undefined {
    const line = lines[index];
    if (!line?.qty || costBasis === 'line') return undefined;
    return t('stock.delivery.lineTotal', { amount: money(getLineTotal(line, costBasis)) });
  }

  return (
    <DocumentScreen
      form={form}
      title={t('stock.delivery.title')}
      branchName={branch.name}
      lineCount={fields.length}
      summary={{ label: t('stock.delivery.total'), value: money(sumLineTotals(lines, costBasis)) }}
      submitLabel={t('stock.delivery.submit')}
      successMessage={t('stock.delivery.done')}
      post={(values) => postDelivery(toDeliveryInput(values, branch.id))}
    >
      <FormTextField
        control={control}
        name="supplier"
        kind="name"
        label={t('stock.delivery.supplier')}
        placeholder={t('common.optional')}
      />
      <Field label={t('stock.delivery.costBasis')}>
        <SegmentedControl
          label={t('stock.delivery.costBasis')}
          options={COST_BASES.map((value) => ({
            value,
            label: t(`stock.delivery.bases.${value}`),
          }))}
          value={costBasis}
          onChange={changeCostBasis}
        />
      </Field>
      <DocumentLines
        branchId={branch.id}
        emptyMessage={t('stock.delivery.empty')}
        lines={fields}
        renderFields={(item, index) => (
          <Grid>
            <FormDecimalField
              control={control}
              name={`lines.${index}.qty`}
              label={t('common.quantity')}
              suffix={item.unit}
            />
            <FormAmountField
              control={control}
              name={`lines.${index}.cost`}
              label={t(costBasis === 'unit' ? 'stock.unitCost' : 'stock.delivery.lineCost')}
              hint={getTotalHint(index)}
            />
          </Grid>
        )}
        onAdd={(item) => {
          const cost = costBasis === 'unit' && item.cost ? item.cost : null;
          append({ itemId: item.id, qty: null, cost }, { shouldFocus: false });
        }}
        onRemove={remove}
      />
      <DeliveryPayment form={form} branchId={branch.id} />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('stock.delivery.noteExample')}
      />
    </DocumentScreen>
  );
}
