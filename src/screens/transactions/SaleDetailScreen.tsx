import type { ReactElement } from 'react';

import { SaleDetail } from '@/components/transactions/SaleDetail';
import type { ScreenProps } from '@/navigation/types';

export function SaleDetailScreen({ navigation, route }: ScreenProps<'SaleDetail'>): ReactElement {
  return (
    <SaleDetail
      key={route.params.saleId}
      saleId={route.params.saleId}
      onOpenSale={(saleId) => navigation.push('SaleDetail', { saleId })}
    />
  );
}
