import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateLine, type CartLine } from '@/cart/cart';
import { cartLineForm, toDiscount, toDiscountValues } from '@/cart/cartForms';
import type { PricedCartLine } from '@/cart/priceCart';
import { useDoctorOptions } from '@/components/clinic/useDoctorOptions';
import {
  Button,
  FormAmountField,
  FormDecimalField,
  FormSelectField,
  Row,
  Sheet,
  useZodForm,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useCart } from '@/contexts/useCart';
import { useFormat } from '@/i18n';

import { DiscountFields } from './DiscountFields';

interface CartLineSheetProps {
  pricedLine: PricedCartLine;
  onClose: () => void;
}

export function CartLineSheet({ pricedLine, onClose }: CartLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, can } = useSession();
  const { updateCart } = useCart();
  const doctorOptions = useDoctorOptions(branch.id);
  const { line, item, name, listPrice, price } = pricedLine;
  const isPriced = !line.packageCreditId;
  const canDiscount = isPriced && can('giveDiscounts');
  const form = useZodForm(cartLineForm, {
    ...toDiscountValues(canDiscount ? line.discount : undefined),
    qty: line.qty,
    price,
    doctorId: line.doctorId ?? null,
  });
  const { control } = form;

  function saveLine(fields: Partial<CartLine>): void {
    updateCart((cart) => updateLine(cart, line.id, fields));
    onClose();
  }

  const submitForm = form.handleSubmit((values) =>
    saveLine({
      qty: values.qty,
      discount: toDiscount(values),
      priceOverride: isPriced && values.price !== listPrice ? values.price : undefined,
      doctorId: values.doctorId ?? undefined,
    }),
  );

  const footer = (
    <Row gap="md">
      <Button
        variant="dangerGhost"
        label={t('common.remove')}
        onPress={() => saveLine({ qty: 0 })}
      />
      <Button flex label={t('common.apply')} onPress={submitForm} />
    </Row>
  );
  return (
    <Sheet
      visible
      title={name}
      hasUnsavedChanges={form.formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormDecimalField
        control={control}
        name="qty"
        label={t('common.quantity')}
        suffix={item?.unit}
        disabled={Boolean(line.chargeId)}
      />
      {isPriced && can('overridePrices') && (
        <FormAmountField
          control={control}
          name="price"
          label={t('common.price')}
          hint={t('pos.line.priceHint', { price: format.money(listPrice) })}
        />
      )}
      {item?.hasDoctorFee && !line.chargeId && (
        <FormSelectField
          control={control}
          name="doctorId"
          label={t('common.roles.doctor')}
          options={doctorOptions}
        />
      )}
      {canDiscount && (
        <FormProvider {...form}>
          <DiscountFields />
        </FormProvider>
      )}
    </Sheet>
  );
}
