import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CartPanel } from '@/components/pos/CartPanel';
import { PosGate } from '@/components/pos/PosGate';
import type { ScreenProps } from '@/navigation/types';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation();

  return (
    <PosGate title={t('pos.cart.title')}>
      <CartPanel
        title={t('pos.cart.title')}
        onEmptied={() => navigation.navigate('Sell')}
        onSaleComplete={(saleId) => navigation.replace('Receipt', { saleId })}
      />
    </PosGate>
  );
}
