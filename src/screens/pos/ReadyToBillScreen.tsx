import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillList } from '@/components/pos/BillList';
import { PosGate } from '@/components/pos/PosGate';
import type { ScreenProps } from '@/navigation/types';
import { useIsWideLayout } from '@/theme';

export function ReadyToBillScreen({ navigation }: ScreenProps<'ReadyToBill'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();

  return (
    <PosGate title={t('pos.bills.title')}>
      <BillList
        onAddedToCart={() => (isWide ? navigation.navigate('Sell') : navigation.replace('Cart'))}
      />
    </PosGate>
  );
}
