import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removeHeldCart, resumeHeldCart, type HeldCart } from '@/cart/heldCarts';
import { IconButton, ListRow, Sheet, Stack, useConfirm } from '@/components/ui';
import { useCart, usePricedCart } from '@/contexts/useCart';
import { useFormat } from '@/i18n';
import { useRecord, useSyncActions } from '@/sync/hooks';

interface HeldCartRowProps extends HeldCart {
  onResume: () => void;
  onDiscard: () => Promise<void>;
}

function HeldCartRow({ cart, heldAt, onResume, onDiscard }: HeldCartRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lines, totals } = usePricedCart(cart);
  const name = useRecord('customer', cart.customerId)?.name ?? t('pos.walkIn');

  return (
    <ListRow
      title={name}
      subtitle={lines.map((line) => line.name).join(', ')}
      value={totals ? format.money(totals.total) : undefined}
      valueCaption={format.relativeTime(heldAt)}
      onPress={onResume}
      action={
        <IconButton
          variant="plain"
          tone="muted"
          icon="trash-outline"
          label={t('pos.held.discardLabel', { name })}
          onPress={onDiscard}
        />
      }
    />
  );
}

export function HeldCartsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { getNow } = useSyncActions();
  const { heldCarts, updateCarts } = useCart();

  function resumeCart({ cart }: HeldCart): void {
    updateCarts((carts) => resumeHeldCart(carts, cart, getNow()));
    onClose();
  }

  async function discardCart({ cart }: HeldCart): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pos.held.discardTitle'),
      message: t('pos.cart.clearMessage'),
      confirmLabel: t('common.unsaved.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    updateCarts((carts) => removeHeldCart(carts, cart.id));
    if (heldCarts.length === 1) onClose();
  }

  return (
    <Sheet visible title={t('pos.held.title')} onClose={onClose}>
      <Stack gap="none">
        {heldCarts.map((heldCart) => (
          <HeldCartRow
            key={heldCart.cart.id}
            {...heldCart}
            onResume={() => resumeCart(heldCart)}
            onDiscard={() => discardCart(heldCart)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
