import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { holdActiveCart } from '@/cart/heldCarts';
import { isReadyForPayment, type PricedCart } from '@/cart/priceCart';
import { listTotalRows } from '@/components/receipt/totalRows';
import { Button, ErrorBanner, KeyValueRow, Row, Stack, useToast } from '@/components/ui';
import { useCart } from '@/contexts/useCart';
import { useFormat } from '@/i18n';
import { useSyncActions } from '@/sync/hooks';

import { PaymentSheet } from './PaymentSheet';
import { useCheckout } from './useCheckout';

interface CartFooterProps {
  pricedCart: PricedCart;
  onHeld?: () => void;
  onSaleComplete: (saleId: string) => void;
}

export function CartFooter({ pricedCart, onHeld, onSaleComplete }: CartFooterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { getNow } = useSyncActions();
  const { cart, updateCarts } = useCart();
  const { confirmStock, saveSale } = useCheckout();
  const [checkoutCartId, setCheckoutCartId] = useState<string | null>(null);
  const { lines, totals, error } = pricedCart;
  const isPayable = isReadyForPayment(pricedCart);

  function holdCart(): void {
    updateCarts((carts) => holdActiveCart(carts, getNow()));
    toast.show(t('pos.held.confirmation'));
    onHeld?.();
  }

  async function openPayment(): Promise<void> {
    if (await confirmStock()) setCheckoutCartId(cart.id);
  }

  return (
    <>
      <ErrorBanner error={error} />
      {totals && (
        <Stack gap="xs">
          {listTotalRows(totals, t, format).map((row) => (
            <KeyValueRow key={row.label} {...row} />
          ))}
          <KeyValueRow
            emphasis="total"
            label={t('common.total')}
            value={format.money(totals.total)}
          />
        </Stack>
      )}
      <Row gap="md">
        <Button
          variant="secondary"
          label={t('pos.held.hold')}
          disabled={lines.length === 0}
          onPress={holdCart}
        />
        <Button flex label={t('pos.payment.title')} disabled={!isPayable} onPress={openPayment} />
      </Row>
      {totals && isPayable && checkoutCartId === cart.id && (
        <PaymentSheet
          // Amounts that were entered for another total no longer apply.
          key={totals.total}
          total={totals.total}
          onClose={() => setCheckoutCartId(null)}
          onComplete={async (payments) => {
            await saveSale({ lines, totals, payments });
            onSaleComplete(cart.id);
          }}
        />
      )}
    </>
  );
}
