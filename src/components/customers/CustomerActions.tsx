import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Customer } from '@/api/types';
import { PetPicker } from '@/components/pets/PetPicker';
import { Button, Row, useToast } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecordsBy } from '@/sync/hooks';

export function CustomerActions({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { can } = useSession();
  const [isChoosingPet, setIsChoosingPet] = useState(false);
  const livingPets = useRecordsBy('pet', 'customerId', customer.id).filter((pet) => !pet.deceased);
  const dialledNumber = customer.phone.replace(/[^\d+]/g, '');
  const { email } = customer;

  function openLink(url: string): Promise<unknown> {
    return Linking.openURL(url).catch(() => toast.show(t('customers.detail.cannotOpen')));
  }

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
        <Button size="small" icon="calendar-outline" label={t('customers.detail.book')} onPress={startBooking} />
      )}
      {dialledNumber !== '' && (
        <Button size="small" variant="secondary" icon="call-outline" label={t('customers.detail.call')} onPress={() => openLink(`tel:${dialledNumber}`)} />
      )}
      {email && (
        <Button size="small" variant="secondary" icon="mail-outline" label={t('common.email')} onPress={() => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)} />
      )}
      <PetPicker visible={isChoosingPet} customerId={customer.id} onSelect={bookPet} onClose={() => setIsChoosingPet(false)} />
    </Row>
  );
}
