import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCart } from '@/cart/cart';
import { Button, Divider, EmptyState, Row, Screen, Stack, useConfirm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useCart, usePricedCart } from '@/contexts/useCart';
import { spacing } from '@/theme';

import { CartCustomer } from './CartCustomer';
import { CartFooter } from './CartFooter';
import { CartLineRow } from './CartLineRow';
import { CartLineSheet } from './CartLineSheet';
import { CartNotices } from './CartNotices';
import { OrderDiscountSheet } from './OrderDiscountSheet';

interface CartPanelProps {
  /** Omitted beside the grid, where the panel has no header. */
  title?: string;
  /** Called after the cart was held or cleared. */
  onEmptied?: () => void;
  onSaleComplete: (saleId: string) => void;
}

export function CartPanel({ title, onEmptied, onSaleComplete }: CartPanelProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { can } = useSession();
  const { cart, updateCart } = useCart();
  const pricedCart = usePricedCart(cart);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const [isDiscountOpen, setIsDiscountOpen] = useState(false);
  const editedLine = pricedCart.lines.find(({ line }) => line.id === editedLineId);
  const hasLines = cart.lines.length > 0;

  async function clearCart(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pos.cart.clearTitle'),
      message: t('pos.cart.clearMessage'),
      confirmLabel: t('pos.cart.clear'),
      destructive: true,
    });
    if (!isConfirmed) return;
    updateCart(createCart);
    onEmptied?.();
  }

  return (
    <Screen
      title={title}
      width="form"
      background="surface"
      footer={
        <CartFooter pricedCart={pricedCart} onHeld={onEmptied} onSaleComplete={onSaleComplete} />
      }
    >
      <CartCustomer />
      <CartNotices />
      {hasLines ? (
        <Stack gap="none">
          {pricedCart.lines.map((pricedLine) => (
            <Fragment key={pricedLine.line.id}>
              <CartLineRow
                pricedLine={pricedLine}
                onEdit={() => setEditedLineId(pricedLine.line.id)}
              />
              <Divider />
            </Fragment>
          ))}
          <Row wrap gap="none" justify="space-between" style={{ marginHorizontal: -spacing.lg }}>
            {can('giveDiscounts') && (
              <Button
                variant="ghost"
                size="small"
                icon={cart.orderDiscount ? 'create-outline' : 'add'}
                label={t('pos.totals.orderDiscount')}
                onPress={() => setIsDiscountOpen(true)}
              />
            )}
            <Button
              variant="dangerGhost"
              size="small"
              label={t('pos.cart.clear')}
              onPress={clearCart}
            />
          </Row>
        </Stack>
      ) : (
        <EmptyState
          icon="cart-outline"
          title={t('pos.cart.emptyTitle')}
          message={t('pos.cart.emptyMessage')}
        />
      )}
      {editedLine && (
        <CartLineSheet pricedLine={editedLine} onClose={() => setEditedLineId(null)} />
      )}
      {isDiscountOpen && (
        <OrderDiscountSheet
          lineTotal={pricedCart.lineTotal}
          onClose={() => setIsDiscountOpen(false)}
        />
      )}
    </Screen>
  );
}
