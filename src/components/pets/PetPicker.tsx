import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuickAddSheet } from '@/components/customers/QuickAddSheet';
import { SearchSheet } from '@/components/customers/SearchSheet';
import { Button } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { usePetSearch } from '@/search/customerSearch';
import { useRecord } from '@/sync/hooks';

import { PetRow } from './PetRow';

interface PetPickerProps {
  visible: boolean;
  title?: string;
  /** Offers only this customer's pets. */
  customerId?: string | null;
  onSelect: (petId: string, customerId: string) => void;
  onClose: () => void;
}

function OpenPetPicker({ title, customerId, onSelect, onClose }: PetPickerProps): ReactElement {
  const { t } = useTranslation();
  const { can } = useSession();
  const owner = useRecord('customer', customerId);
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const matches = usePetSearch(query);
  const pets = useMemo(
    () => matches.filter((pet) => !pet.deceased && (!customerId || pet.customerId === customerId)),
    [matches, customerId],
  );

  function selectPet(petId: string, ownerId: string): void {
    onClose();
    onSelect(petId, ownerId);
  }

  if (isAdding) {
    return (
      <QuickAddSheet
        pet="required"
        query={query}
        owner={owner}
        onAdded={(added) => added.petId && selectPet(added.petId, added.customerId)}
        onClose={() => setIsAdding(false)}
      />
    );
  }
  return (
    <SearchSheet
      title={title ?? t('customers.picker.petTitle')}
      placeholder={t('customers.pet.search')}
      query={query}
      rows={pets}
      empty={{ icon: 'paw-outline', title: t('customers.pet.empty.title') }}
      footer={
        can('manageCustomers') && (
          <Button
            variant="secondary"
            icon="add"
            label={t('customers.pet.new')}
            onPress={() => setIsAdding(true)}
          />
        )
      }
      renderRow={(pet) => (
        <PetRow
          pet={pet}
          showOwner={!customerId}
          chevron={false}
          onPress={() => selectPet(pet.id, pet.customerId)}
        />
      )}
      onQueryChange={setQuery}
      onClose={onClose}
    />
  );
}

/** A searchable sheet of living pets with quick add. It indexes them only while it is open. */
export function PetPicker(props: PetPickerProps): ReactElement | null {
  return props.visible ? <OpenPetPicker {...props} /> : null;
}
