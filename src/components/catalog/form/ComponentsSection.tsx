import { getComponentUnitAmount, sumComponentAmounts } from '@domain/catalog/itemPricing';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDecimalField, KeyValueRow, toFiniteNumber } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useTable } from '@/sync/hooks';

import { ItemLines } from '../ItemLines';
import type { ItemForm } from './itemFormModel';

interface ComponentsSectionProps {
  form: ItemForm;
  type: 'package' | 'compound';
}

export function ComponentsSection({ form, type }: ComponentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const itemTable = useTable('item');
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'components' });
  const listError = useFormState({ control }).errors.components;
  const components = useWatch({ control, name: 'components' });
  const total = sumComponentAmounts(
    components.map(({ itemId, qty }) => ({ itemId, qty: toFiniteNumber(qty) })),
    (id) => itemTable.get(id),
  );

  return (
    <>
      <ItemLines
        title={t(`catalog.components.${type}.title`)}
        addLabel={t(`catalog.components.${type}.add`)}
        emptyMessage={t(`catalog.components.${type}.empty`)}
        error={listError?.root?.message ?? listError?.message}
        types={type === 'package' ? ['service'] : ['drug']}
        lines={fields}
        getCaption={(item) => t('catalog.each', { amount: money(getComponentUnitAmount(item)) })}
        renderFields={(item, index) => (
          <FormDecimalField
            control={control}
            name={`components.${index}.qty`}
            label={t(`catalog.components.${type}.qty`)}
            suffix={item.unit}
            maxDecimals={type === 'package' ? 0 : 3}
          />
        )}
        onAdd={(item) => append({ itemId: item.id, qty: 1 }, { shouldFocus: false })}
        onRemove={remove}
      />
      {fields.length > 0 && (
        <KeyValueRow
          emphasis="strong"
          label={t(`catalog.components.${type}.total`)}
          value={money(total)}
        />
      )}
    </>
  );
}
