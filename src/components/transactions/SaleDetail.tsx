import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSale, type SaleWithReversals } from '@/api/sales';
import { ReceiptActions } from '@/components/receipt/ReceiptActions';
import { ReceiptCard } from '@/components/receipt/ReceiptCard';
import { useReceipt } from '@/components/receipt/useReceipt';
import { Banner, ListCard, QueryView, Screen, SectionHeader, SkeletonCard } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useIsPending } from '@/sync/hooks';

import { isReversible, ReversalActions } from './ReversalActions';
import { SaleFlagsCard } from './SaleFlagsCard';
import { SaleRow } from './SaleRow';

interface SaleContentProps {
  sale: SaleWithReversals;
  onOpenSale: (saleId: string) => void;
}

function SaleContent({ sale, onOpenSale }: SaleContentProps): ReactElement {
  const { t } = useTranslation();
  const receipt = useReceipt(sale);
  const isPending = useIsPending(sale.id);
  const { originalSaleId } = sale;

  return (
    <>
      {isPending && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('pos.receipt.savedHere')} />
      )}
      {originalSaleId && (
        <Banner
          icon="arrow-undo-outline"
          title={t('transactions.reversal.reasonGiven', { reason: sale.reason })}
          message={t('transactions.reversal.openOriginal')}
          onPress={() => onOpenSale(originalSaleId)}
        />
      )}
      {sale.flags.length > 0 && <SaleFlagsCard sale={sale} />}
      <ReceiptActions receipt={receipt} />
      <ReceiptCard receipt={receipt} />
      {sale.reversals.length > 0 && (
        <>
          <SectionHeader title={t('transactions.reversal.listTitle')} />
          <ListCard>
            {sale.reversals.map((reversal) => (
              <SaleRow key={reversal.id} sale={reversal} onPress={() => onOpenSale(reversal.id)} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

interface SaleDetailProps {
  saleId: string;
  onOpenSale: (saleId: string) => void;
}

export function SaleDetail({ saleId, onOpenSale }: SaleDetailProps): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const saleQuery = useSale(saleId);
  const sale = saleQuery.data;

  return (
    <Screen
      title={t(`transactions.kinds.${sale?.kind ?? 'sale'}`)}
      subtitle={sale?.number}
      width="form"
      footer={sale && can('reverseSales') && isReversible(sale) && <ReversalActions sale={sale} />}
    >
      <QueryView query={saleQuery} skeleton={<SkeletonCard bodyHeight={360} />}>
        {(loadedSale) => <SaleContent sale={loadedSale} onOpenSale={onOpenSale} />}
      </QueryView>
    </Screen>
  );
}
