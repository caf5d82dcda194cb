import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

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
  if (!pet) return null;

  const dialledNumber = customer?.phone.replace(/[^\d+]/g, '');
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
              dialledNumber ? (
                <IconButton
                  icon="call-outline"
                  tone="brand"
                  label={t('bookings.detail.call', { name: customer.name })}
                  onPress={() => Linking.openURL(`tel:${dialledNumber}`)}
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
