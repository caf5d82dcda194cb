import { SALE_STATUS_FILTERS } from '@domain/sales/saleInputs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaleDetail } from '@/components/transactions/SaleDetail';
import type { Filters } from '@/components/transactions/TransactionFilters';
import { TransactionList } from '@/components/transactions/TransactionList';
import { EmptyState, SplitView } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';
import { useIsWideLayout } from '@/theme';

interface TransactionsProps {
  initialFilters: Filters;
  onOpenSale: (saleId: string) => void;
}

function Transactions({ initialFilters, onOpenSale }: TransactionsProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [filters, setFilters] = useState(initialFilters);
  const [selectedSaleId, setSelectedSaleId] = useState<string | null>(null);

  return (
    <SplitView
      list={
        <TransactionList
          filters={filters}
          selectedSaleId={selectedSaleId}
          onFiltersChange={setFilters}
          onSelect={isWide ? setSelectedSaleId : onOpenSale}
        />
      }
      detail={
        selectedSaleId ? (
          <SaleDetail key={selectedSaleId} saleId={selectedSaleId} onOpenSale={setSelectedSaleId} />
        ) : (
          <EmptyState
            icon="receipt-outline"
            title={t('transactions.noSelection.title')}
            message={t('transactions.noSelection.message')}
          />
        )
      }
    />
  );
}

export function TransactionsScreen({
  navigation,
  route,
}: ScreenProps<'Transactions'>): ReactElement {
  const { branch } = useSession();
  const { customerId, shiftId, status, branchId } = route.params ?? {};
  const initialFilters: Filters = {
    search: '',
    dates: 'all',
    branch: branchId ?? (customerId || shiftId || status ? 'all' : branch.id),
    status: SALE_STATUS_FILTERS.find((candidate) => candidate === status),
    customerId,
    shiftId,
  };

  return (
    <Transactions
      // As a tab the screen stays mounted, so other params or another branch must reset it.
      key={JSON.stringify(initialFilters)}
      initialFilters={initialFilters}
      onOpenSale={(saleId) => navigation.navigate('SaleDetail', { saleId })}
    />
  );
}
