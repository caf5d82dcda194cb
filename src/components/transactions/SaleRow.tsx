import { sumByMethod } from '@domain/sales/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sale } from '@/api/types';
import { PAYMENT_METHOD_ICONS } from '@/components/pos/PaymentMethodPicker';
import { useBranchFormat } from '@/components/receipt/useBranchFormat';
import { ListRow, type IconName } from '@/components/ui';
import { useToday } from '@/contexts/useToday';
import { useRecord } from '@/sync/hooks';

import { SaleBadge } from './SaleBadge';

interface SaleRowProps {
  sale: Sale;
  selected?: boolean;
  onPress: () => void;
}

function getSaleIcon({ kind, payments }: Sale): IconName {
  if (kind !== 'sale') return 'arrow-undo-outline';
  const [payment, secondPayment] = payments;
  return payment && !secondPayment ? PAYMENT_METHOD_ICONS[payment.method] : 'receipt-outline';
}

export function SaleRow({ sale, selected, onPress }: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useBranchFormat(sale.branchId);
  const isToday = sale.businessDate === useToday();
  const customer = useRecord('customer', sale.customerId);
  const time = isToday ? format.time(sale.createdAt) : format.dateTime(sale.createdAt);
  const methods = [...sumByMethod(sale.payments).keys()].map((method) =>
    t(`common.paymentMethods.${method}`),
  );

  return (
    <ListRow
      icon={getSaleIcon(sale)}
      tone={sale.kind === 'sale' ? 'brand' : 'error'}
      title={customer?.name ?? t('pos.walkIn')}
      subtitle={`${sale.number}\n${[time, methods.join(' + ')].filter(Boolean).join(' · ')}`}
      value={format.amount(sale.total)}
      valueTone={sale.status === 'voided' ? 'muted' : 'default'}
      trailing={<SaleBadge sale={sale} />}
      chevron={false}
      selected={selected}
      onPress={onPress}
    />
  );
}
