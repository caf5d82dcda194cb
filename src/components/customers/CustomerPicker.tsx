import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useCustomerSearch } from '@/search/customerSearch';

import { CustomerRow } from './CustomerRow';
import { QuickAddSheet } from './QuickAddSheet';
import { SearchSheet } from './SearchSheet';

interface CustomerPickerProps {
  visible: boolean;
  title?: string;
  /** Quick add does not offer to register a pet too. */
  omitsPet?: boolean;
  /** `petId` is the pet that was registered together with a new customer. */
  onSelect: (customerId: string, petId: string | null) => void;
  onClose: () => void;
}

function OpenCustomerPicker({
  title,
  omitsPet,
  onSelect,
  onClose,
}: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const customers = useCustomerSearch(query);

  function selectCustomer(customerId: string, petId: string | null): void {
    onClose();
    onSelect(customerId, petId);
  }

  if (isAdding) {
    return (
      <QuickAddSheet
        query={query}
        pet={omitsPet ? 'omitted' : 'optional'}
        onAdded={({ customerId, petId }) => selectCustomer(customerId, petId)}
        onClose={() => setIsAdding(false)}
      />
    );
  }
  return (
    <SearchSheet
      title={title ?? t('customers.picker.customerTitle')}
      placeholder={t('customers.search')}
      query={query}
      rows={customers}
      empty={{ icon: 'people-outline', title: t('customers.empty.title') }}
      footer={
        can('manageCustomers') && (
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('customers.new')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
      renderRow={(customer) => (
        <CustomerRow
          customer={customer}
          chevron={false}
          onPress={() => selectCustomer(customer.id, null)}
        />
      )}
      onQueryChange={setQuery}
      onClose={onClose}
    />
  );
}

/** A searchable sheet with quick add. It indexes the customers only while it is open. */
export function CustomerPicker(props: CustomerPickerProps): ReactElement | null {
  return props.visible ? <OpenCustomerPicker {...props} /> : null;
}
