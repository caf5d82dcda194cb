import { useState, type ReactElement } from 'react';

import { PickerField } from '@/components/ui';
import { useRecord } from '@/sync/hooks';

import { CustomerPicker } from './CustomerPicker';

interface CustomerFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (customerId: string) => void;
}

export function CustomerField({ label, value, error, onChange }: CustomerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const customer = useRecord('customer', value);

  return (
    <>
      <PickerField
        label={label}
        valueText={customer?.name}
        icon="search-outline"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <CustomerPicker
        omitsPet
        visible={isOpen}
        onSelect={(customerId) => onChange(customerId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
