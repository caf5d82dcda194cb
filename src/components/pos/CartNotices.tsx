import { sumCharges } from '@domain/charges/chargeAmounts';
import { getRemainingQty } from '@domain/sales/packageCredits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addCharges, excludeImportedCharges, sumQtyByItem } from '@/cart/cart';
import { Banner } from '@/components/ui';
import { useCart } from '@/contexts/useCart';
import { useFormat } from '@/i18n';
import { useRecordsBy, useTable } from '@/sync/hooks';

import { useBills } from './useBills';

/** What the cashier should know about the cart's customer before taking payment. */
export function CartNotices(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, updateCart } = useCart();
  const items = useTable('item');
  const bill = useBills().find(({ customerId }) => customerId === cart.customerId);
  const unpaidCharges = excludeImportedCharges(cart, bill?.charges ?? []);
  const hasPackage = cart.lines.some((line) => line.itemType === 'package');

  const credits = useRecordsBy('packageCredit', 'customerId', cart.customerId)
    .map((credit) => ({ itemId: credit.serviceId, qty: getRemainingQty(credit) }))
    .filter((credit) => credit.qty > 0);
  const creditTexts = [...sumQtyByItem(credits)].map(
    ([itemId, qty]) => `${format.quantity(qty)} × ${items.get(itemId)?.name}`,
  );

  return (
    <>
      {unpaidCharges.length > 0 && (
        <Banner
          tone="warning"
          icon="medkit-outline"
          message={t('pos.customer.unpaidCharges', {
            count: unpaidCharges.length,
            amount: format.money(sumCharges(unpaidCharges)),
          })}
          action={{
            label: t('pos.bills.addToCart'),
            onPress: () => updateCart((current) => addCharges(current, unpaidCharges)),
          }}
        />
      )}
      {creditTexts.length > 0 && (
        <Banner
          icon="gift-outline"
          message={t('pos.customer.credits', { credits: creditTexts.join(', ') })}
        />
      )}
      {hasPackage && !cart.customerId && (
        <Banner tone="warning" message={t('pos.customer.packageNeedsCustomer')} />
      )}
    </>
  );
}
