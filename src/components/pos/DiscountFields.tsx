import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Discount } from '@/cart/cart';
import type { DiscountValues } from '@/cart/cartForms';
import { FormAmountField, FormDecimalField, SegmentedControl } from '@/components/ui';

/** Use it inside the FormProvider of a form that has the `DiscountValues` fields. */
export function DiscountFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<DiscountValues>();
  const { field } = useController({ control, name: 'discountType' });

  function changeType(type: Discount['type']): void {
    // A hidden field with an invalid value would block the form.
    setValue(type === 'amount' ? 'discountPercent' : 'discountAmount', null);
    field.onChange(type);
  }

  return (
    <>
      {field.value === 'amount' ? (
        <FormAmountField control={control} name="discountAmount" label={t('pos.discount.label')} />
      ) : (
        <FormDecimalField
          control={control}
          name="discountPercent"
          label={t('pos.discount.label')}
          suffix="%"
        />
      )}
      <SegmentedControl
        label={t('pos.discount.type')}
        value={field.value}
        onChange={changeType}
        options={[
          { value: 'amount', label: t('common.amount') },
          { value: 'percent', label: t('pos.discount.percent') },
        ]}
      />
    </>
  );
}
