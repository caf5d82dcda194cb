import type { PaymentInput } from '@domain/mutations/saleMutations';
import { useTranslation } from 'react-i18next';

import { createCart } from '@/cart/cart';
import { buildSalePayload } from '@/cart/checkout';
import type { CartTotals, PricedCartLine } from '@/cart/priceCart';
import { useConfirm } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useCart } from '@/contexts/useCart';
import { useDeviceShift } from '@/contexts/useOpenShifts';
import { useFormat } from '@/i18n';
import { playSuccessHaptic } from '@/platform/haptics';
import { useRecordView, useSyncActions } from '@/sync/hooks';
import { predictStockAfterSale } from '@/sync/reducers/stockConsumption';

const MAX_LISTED_SHORTAGES = 5;

interface PaidCart {
  lines: PricedCartLine[];
  totals: CartTotals;
  payments: PaymentInput[];
}

interface Checkout {
  /** Asks first when the cart holds more than the stock on hand. */
  confirmStock: () => Promise<boolean>;
  /** Resolves once the sale is stored on the device, and empties the cart. */
  saveSale: (paidCart: PaidCart) => Promise<void>;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const view = useRecordView();
  const { enqueueSale } = useSyncActions();
  const { cart, updateCart } = useCart();
  const branchId = useSession().branch.id;
  const shiftId = useDeviceShift(branchId)?.id ?? null;

  async function confirmStock(): Promise<boolean> {
    const shortages = predictStockAfterSale(view, branchId, cart.lines)
      .filter((level) => level.qty < 0)
      .map((level) =>
        t('pos.stock.shortage', {
          name: view.get('item', level.itemId)?.name,
          qty: format.quantity(-level.qty),
        }),
      );
    if (shortages.length === 0) return true;
    return confirm({
      title: t('pos.stock.title', { count: shortages.length }),
      message: `${shortages.slice(0, MAX_LISTED_SHORTAGES).join('\n')}\n\n${t('pos.stock.message')}`,
      confirmLabel: t('pos.stock.confirm'),
    });
  }

  async function saveSale(paidCart: PaidCart): Promise<void> {
    await enqueueSale(buildSalePayload({ ...paidCart, cart, branchId, shiftId }));
    updateCart(createCart);
    playSuccessHaptic();
  }

  return { confirmStock, saveSale };
}
