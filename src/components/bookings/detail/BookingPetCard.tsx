import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContactLinks } from '@/components/customers/useContactLinks';
import { PetAlerts } from '@/components/pets/PetAlerts';
import { PetRow } from '@/components/pets/PetRow';
import { IconButton, ListCard, ListRow } from '@/components/ui';
import { useRecord } from '@/sync/hooks';

/** The pet, how to reach its owner, and its alerts. */
export function BookingPetCard({ petId }: { petId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pet = useRecord('pet', petId);
  const customer = useRecord('customer', pet?.customerId);
  const { startCall } = useContactLinks(customer);
  if (!pet) return null;

  return (
    <>
      <ListCard>
        <PetRow pet={pet} onPress={() => navigation.navigate('PetDetail', { petId })} />
        {customer && (
          <ListRow
            icon="person-outline"
            title={customer.name}
            subtitle={customer.phone}
            action={
              startCall ? (
                <IconButton
                  icon="call-outline"
                  tone="brand"
                  label={t('bookings.detail.call', { name: customer.name })}
                  onPress={startCall}
                />
              ) : null
            }
          />
        )}
      </ListCard>
      <PetAlerts pet={pet} />
    </>
  );
}
