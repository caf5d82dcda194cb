import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerDetail } from '@/components/customers/CustomerDetail';
import { MissingRecordScreen } from '@/components/customers/MissingRecordScreen';
import type { ScreenProps } from '@/navigation/types';
import { useRecord } from '@/sync/hooks';

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { t } = useTranslation();
  const customer = useRecord('customer', route.params.customerId);

  if (!customer) return <MissingRecordScreen title={t('customers.detail.title')} />;
  return <CustomerDetail key={customer.id} customer={customer} />;
}
