import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CartPanel } from '@/components/pos/CartPanel';
import { ItemBrowser } from '@/components/pos/ItemBrowser';
import { PosGate } from '@/components/pos/PosGate';
import { SplitView } from '@/components/ui';

export function SellScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PosGate title={t('navigation.destinations.Sell')}>
      <SplitView
        fixedPane="detail"
        list={<ItemBrowser />}
        detail={
          <CartPanel onSaleComplete={(saleId) => navigation.navigate('Receipt', { saleId })} />
        }
      />
    </PosGate>
  );
}
