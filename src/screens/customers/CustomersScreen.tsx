import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerDetail } from '@/components/customers/CustomerDetail';
import { CustomerRow } from '@/components/customers/CustomerRow';
import {
  Chip,
  EmptyState,
  IconButton,
  NoMatchState,
  Row,
  Screen,
  SearchField,
  SplitView,
  VirtualList,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useCustomerSearch } from '@/search/customerSearch';
import { useRecord, useSyncActions } from '@/sync/hooks';
import { useIsWideLayout } from '@/theme';

export function CustomersScreen({ navigation }: ScreenProps<'Customers'>): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const { can } = useSession();
  const { refresh } = useSyncActions();
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const customers = useCustomerSearch(query);
  const selectedCustomer = useRecord('customer', selectedId) ?? customers[0];

  function openCustomer(customerId: string): void {
    if (isWide) setSelectedId(customerId);
    else navigation.navigate('CustomerDetail', { customerId });
  }

  const addAction = {
    label: t('customers.new'),
    icon: 'add' as const,
    onPress: () => navigation.navigate('CustomerForm'),
  };
  const importAction = {
    label: t('customers.import'),
    onPress: () => navigation.navigate('Import', { kind: 'customers' }),
  };
  const tools = (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip
        icon="megaphone-outline"
        label={t('customers.marketing.title')}
        onPress={() => navigation.navigate('Marketing')}
      />
      {can('manageBusiness') && (
        <Chip icon="swap-vertical" label={t('imports.title')} onPress={importAction.onPress} />
      )}
    </Row>
  );
  const empty = query ? (
    <NoMatchState query={query} onClear={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('customers.empty.title')}
      message={t('customers.empty.message')}
      action={can('manageCustomers') ? addAction : undefined}
      secondaryAction={can('manageBusiness') ? importAction : undefined}
    />
  );

  const list = (
    <Screen
      title={t('navigation.destinations.Customers')}
      subtitle={t('customers.count', {
        count: customers.length,
        total: quantity(customers.length),
      })}
      scroll={false}
      actions={can('manageCustomers') && <IconButton variant="primary" {...addAction} />}
      toolbar={
        <SearchField placeholder={t('customers.search')} value={query} onChange={setQuery} />
      }
    >
      <VirtualList
        items={customers}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            selected={isWide && customer.id === selectedCustomer?.id}
            onPress={() => openCustomer(customer.id)}
          />
        )}
        header={can('exportMarketing') && !query && customers.length > 0 ? tools : null}
        empty={empty}
        onRefresh={refresh}
      />
    </Screen>
  );
  const detail = selectedCustomer ? (
    <CustomerDetail key={selectedCustomer.id} customer={selectedCustomer} />
  ) : (
    <EmptyState icon="person-outline" title={t('customers.select')} />
  );
  return <SplitView list={list} detail={detail} />;
}
