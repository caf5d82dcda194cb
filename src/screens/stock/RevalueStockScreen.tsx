import { sumAmounts } from '@domain/money';
import { calculateRevaluationChange } from '@domain/stock/costing';
import { revaluationInput } from '@domain/stock/stockInputs';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePostRevaluation } from '@/api/stock';
import type { Item } from '@/api/types';
import { DocumentLines } from '@/components/stock/documents/DocumentLines';
import { DocumentScreen } from '@/components/stock/documents/DocumentScreen';
import { useDocumentContext } from '@/components/stock/documents/useDocumentContext';
import { getAverageCost } from '@/components/stock/stockLevels';
import {
  Banner,
  FormAmountField,
  FormTextField,
  useConfirm,
  useZodForm,
  toFiniteNumber,
} from '@/components/ui';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';

const schema = revaluationInput.pick({ note: true, lines: true });

export function RevalueStockScreen({ route }: ScreenProps<'RevalueStock'>): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const confirm = useConfirm();
  const postRevaluation = usePostRevaluation();
  const { branch, initialItems, getLevel } = useDocumentContext(route.params);
  const hasStock = (item: Item): boolean => getLevel(item.id).qty > 0;
  const form = useZodForm(schema, {
    note: '',
    lines: initialItems.filter(hasStock).map((item) => ({ itemId: item.id, unitCost: null })),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

  const valueChanges = useWatch({ control, name: 'lines' }).map(({ itemId, unitCost }) =>
    unitCost === null ? 0 : calculateRevaluationChange(getLevel(itemId), toFiniteNumber(unitCost)),
  );
  const totalChange = money(sumAmounts(valueChanges), { signed: true });

  return (
    <DocumentScreen
      form={form}
      title={t('stock.revaluation.title')}
      branchName={branch.name}
      lineCount={fields.length}
      summary={{ label: t('stock.valueChange'), value: totalChange }}
      submitLabel={t('stock.revaluation.submit')}
      successMessage={t('stock.revaluation.done')}
      confirm={() =>
        confirm({
          title: t('stock.revaluation.confirmTitle'),
          message: t('stock.revaluation.confirmMessage', { amount: totalChange }),
          confirmLabel: t('stock.actions.revalue'),
        })
      }
      post={(values) => postRevaluation({ ...values, branchId: branch.id })}
    >
      <Banner message={t('stock.revaluation.hint')} />
      <DocumentLines
        branchId={branch.id}
        emptyMessage={t('stock.revaluation.empty')}
        filter={hasStock}
        lines={fields}
        renderFields={(item, index) => (
          <FormAmountField
            control={control}
            name={`lines.${index}.unitCost`}
            label={t('stock.revaluation.unitCost')}
            hint={t('stock.revaluation.current', {
              amount: money(getAverageCost(getLevel(item.id)) ?? 0),
            })}
          />
        )}
        onAdd={(item) => append({ itemId: item.id, unitCost: null }, { shouldFocus: false })}
        onRemove={remove}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
    </DocumentScreen>
  );
}
