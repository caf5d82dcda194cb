import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSale } from '@/api/sales';
import { SaleConfirmation } from '@/components/receipt/SaleConfirmation';
import { Banner, Button, QueryView, Screen, SkeletonCard } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useSyncState } from '@/sync/hooks';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { saleId } = route.params;
  const saleQuery = useSale(saleId);
  const isRejected = useSyncState(({ rejectedMutations }) =>
    rejectedMutations.some(({ payload }) => 'id' in payload && payload.id === saleId),
  );

  return (
    <Screen
      title={t('pos.receipt.title')}
      width="form"
      footer={
        <Button
          icon="add"
          label={t('pos.receipt.newSale')}
          onPress={() => navigation.navigate('Sell')}
        />
      }
    >
      {isRejected ? (
        <Banner
          tone="error"
          message={t('pos.receipt.rejected')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      ) : (
        <QueryView query={saleQuery} skeleton={<SkeletonCard bodyHeight={360} />}>
          {(sale) => <SaleConfirmation sale={sale} />}
        </QueryView>
      )}
    </Screen>
  );
}
