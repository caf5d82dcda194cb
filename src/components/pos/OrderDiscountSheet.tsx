import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Discount } from '@/cart/cart';
import { createOrderDiscountForm, toDiscount, toDiscountValues } from '@/cart/cartForms';
import { Button, Sheet, useZodForm } from '@/components/ui';
import { useCart } from '@/contexts/useCart';

import { DiscountFields } from './DiscountFields';

interface OrderDiscountSheetProps {
  lineTotal: number;
  onClose: () => void;
}

export function OrderDiscountSheet({ lineTotal, onClose }: OrderDiscountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { cart, updateCart } = useCart();
  const form = useZodForm(createOrderDiscountForm(lineTotal), toDiscountValues(cart.orderDiscount));

  function saveDiscount(orderDiscount: Discount | undefined): void {
    updateCart((current) => ({ ...current, orderDiscount }));
    onClose();
  }

  const footer = (
    <>
      <Button
        label={t('common.apply')}
        onPress={form.handleSubmit((values) => saveDiscount(toDiscount(values)))}
      />
      {cart.orderDiscount && (
        <Button
          variant="dangerGhost"
          label={t('pos.discount.remove')}
          onPress={() => saveDiscount(undefined)}
        />
      )}
    </>
  );
  return (
    <Sheet
      visible
      title={t('pos.totals.orderDiscount')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <DiscountFields />
      </FormProvider>
    </Sheet>
  );
}
