import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecord } from '@/sync/hooks';

import { PetPicker } from './PetPicker';

interface PetFieldProps {
  value: string | null | undefined;
  label?: string;
  error?: string;
  disabled?: boolean;
  onChange: (petId: string) => void;
}

/** Shows the chosen pet with its owner, and its alerts as the field's warning. */
export function PetField({ value, label, error, disabled, onChange }: PetFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const pet = useRecord('pet', value);
  const owner = useRecord('customer', pet?.customerId);

  return (
    <>
      <PickerField
        label={label ?? t('customers.pet.label')}
        valueText={joinDetails([pet?.name, owner?.name])}
        icon="search-outline"
        warning={pet?.alerts || undefined}
        error={error}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <PetPicker
        visible={isOpen}
        onSelect={(petId) => onChange(petId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
