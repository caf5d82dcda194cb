import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Charge } from '@/api/types';
import type { Bill } from '@/cart/bills';
import { addCharges } from '@/cart/cart';
import { holdActiveCart } from '@/cart/heldCarts';
import { EmptyState, Screen, useToast, VirtualList } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useCart } from '@/contexts/useCart';
import { useSyncActions } from '@/sync/hooks';

import { BillCard } from './BillCard';
import { useBills } from './useBills';

export function BillList({ onAddedToCart }: { onAddedToCart: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { branch, can } = useSession();
  const { getNow, refresh } = useSyncActions();
  const { cart, updateCart, updateCarts } = useCart();
  const bills = useBills();

  function addBill({ customerId, charges }: Bill): void {
    const isForOtherCustomer = cart.customerId !== null && cart.customerId !== customerId;
    if (isForOtherCustomer && cart.lines.length > 0) {
      updateCarts((carts) => holdActiveCart(carts, getNow()));
      toast.show(t('pos.bills.previousCartHeld'));
    }
    updateCart((current) => addCharges(current, charges));
    onAddedToCart();
  }

  function openCharge(charge: Charge): void {
    navigation.navigate('ChargeDetail', { chargeId: charge.id });
  }

  return (
    <Screen title={t('pos.bills.title')} subtitle={branch.name} width="form" scroll={false}>
      <VirtualList
        variant="spaced"
        items={bills}
        getKey={(bill) => bill.customerId}
        onRefresh={refresh}
        renderItem={(bill) => (
          <BillCard
            bill={bill}
            onAddToCart={() => addBill(bill)}
            onChargePress={can('writeOffCharges') ? openCharge : undefined}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('pos.bills.emptyTitle')}
            message={t('pos.bills.emptyMessage')}
            action={{ label: t('pos.receipt.newSale'), onPress: () => navigation.navigate('Sell') }}
          />
        }
      />
    </Screen>
  );
}
