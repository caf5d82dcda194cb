import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/api/types';
import { PetPicker } from '@/components/pets/PetPicker';
import { Button, Row } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecordsBy } from '@/sync/hooks';

import { useContactLinks } from './useContactLinks';

export function CustomerActions({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const [isChoosingPet, setIsChoosingPet] = useState(false);
  const livingPets = useRecordsBy('pet', 'customerId', customer.id).filter((pet) => !pet.deceased);
  const { startCall, composeEmail } = useContactLinks(customer);

  function bookPet(petId: string): void {
    navigation.navigate('BookingForm', { petId });
  }

  function startBooking(): void {
    const [onlyPet, otherPet] = livingPets;
    if (onlyPet && !otherPet) bookPet(onlyPet.id);
    else setIsChoosingPet(true);
  }

  return (
    <Row wrap>
      {can('manageBookings') && (
        <Button
          size="small"
          icon="calendar-outline"
          label={t('customers.detail.book')}
          onPress={startBooking}
        />
      )}
      {startCall && (
        <Button
          size="small"
          variant="secondary"
          icon="call-outline"
          label={t('customers.detail.call')}
          onPress={startCall}
        />
      )}
      {composeEmail && (
        <Button
          size="small"
          variant="secondary"
          icon="mail-outline"
          label={t('common.email')}
          onPress={composeEmail}
        />
      )}
      <PetPicker
        visible={isChoosingPet}
        customerId={customer.id}
        onSelect={bookPet}
        onClose={() => setIsChoosingPet(false)}
      />
    </Row>
  );
}
