import { PAYMENT_METHODS, type PaymentMethod } from '@domain/enums';
import { SALE_STATUS_FILTERS, type SaleStatusFilter } from '@domain/sales/saleInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row, ScrollRow, SelectPill } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecord } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

import { DateFilter, type DateSelection } from './DateFilter';

export interface Filters {
  search: string;
  dates: DateSelection;
  /** A branch's id, or `all`. */
  branch: string;
  method?: PaymentMethod;
  status?: SaleStatusFilter;
  customerId?: string;
  shiftId?: string;
}

interface TransactionFiltersProps {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}

export function TransactionFilters({ filters, onChange }: TransactionFiltersProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { branches } = useSession();
  const customer = useRecord('customer', filters.customerId);

  const pills = (
    <Row wrap={isWide} style={{ rowGap: 0 }}>
      {filters.customerId && (
        <Chip
          selected
          icon="close"
          label={customer?.name ?? t('pos.receipt.customer')}
          onPress={() => onChange({ customerId: undefined })}
        />
      )}
      {filters.shiftId && (
        <Chip
          selected
          icon="close"
          label={t('transactions.filters.shift')}
          onPress={() => onChange({ shiftId: undefined })}
        />
      )}
      <DateFilter value={filters.dates} onChange={(dates) => onChange({ dates })} />
      {branches.length > 1 && (
        <SelectPill
          label={t('common.branch')}
          icon="storefront-outline"
          value={filters.branch}
          options={[
            { value: 'all', label: t('common.allBranches') },
            ...branches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(branch) => onChange({ branch })}
        />
      )}
      <SelectPill
        label={t('common.status')}
        active={filters.status !== undefined}
        value={filters.status ?? 'all'}
        options={(['all', ...SALE_STATUS_FILTERS] as const).map((value) => ({
          value,
          label: t(`transactions.filters.statuses.${value}`),
        }))}
        onChange={(status) => onChange({ status: status === 'all' ? undefined : status })}
      />
      <SelectPill
        label={t('pos.payment.method')}
        active={filters.method !== undefined}
        value={filters.method ?? 'all'}
        options={[
          { value: 'all', label: t('transactions.filters.allMethods') },
          ...PAYMENT_METHODS.map((value) => ({
            value,
            label: t(`common.paymentMethods.${value}`),
          })),
        ]}
        onChange={(method) => onChange({ method: method === 'all' ? undefined : method })}
      />
    </Row>
  );
  return isWide ? pills : <ScrollRow>{pills}</ScrollRow>;
}
