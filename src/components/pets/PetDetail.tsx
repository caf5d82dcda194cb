import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/api/types';
import { useUpcomingBookings } from '@/components/bookings/bookingHooks';
import { UpcomingBookings } from '@/components/bookings/UpcomingBookings';
import { CustomerRow } from '@/components/customers/CustomerRow';
import {
  Badge,
  Button,
  Card,
  Grid,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  Stack,
  StatTile,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useIsPending, useRecord, useSyncActions } from '@/sync/hooks';

import { PetAlerts } from './PetAlerts';
import { PetAvatar } from './PetAvatar';
import { usePetText } from './usePetText';

function PetCard({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const { formatSpecies } = usePetText();
  const isPending = useIsPending(pet.id);
  const sex = pet.sex !== 'unknown' && t(`common.petSexes.${pet.sex}`);

  return (
    <Card>
      <Row gap="lg">
        <PetAvatar pet={pet} size={88} />
        <Stack flex gap="xs">
          <Text variant="page" role="heading" aria-level={2}>
            {pet.name}
          </Text>
          <Text variant="label" weight="regular" tone="muted">
            {joinDetails([formatSpecies(pet.species), pet.breed, sex])}
          </Text>
          {pet.deceased && <Badge tone="neutral" label={t('customers.pet.deceased')} />}
          {isPending && (
            <Badge tone="warning" icon="cloud-offline-outline" label={t('common.savedHere')} />
          )}
        </Stack>
      </Row>
      <PetAlerts pet={pet} />
    </Card>
  );
}

function PetFigures({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const age = usePetText().formatAge(pet);
  const unknown = t('customers.pet.unknown');
  const birthDate = pet.birthDate ? format.date(pet.birthDate) : unknown;
  const weight =
    pet.weightKg === null
      ? unknown
      : t('customers.pet.weightValue', { weight: format.quantity(pet.weightKg) });

  return (
    <Grid wideColumns={2}>
      {age ? (
        <StatTile
          icon="gift-outline"
          label={t('customers.pet.age')}
          value={age}
          caption={birthDate}
        />
      ) : (
        <StatTile icon="gift-outline" label={t('customers.pet.birthDate')} value={birthDate} />
      )}
      <StatTile icon="scale-outline" label={t('customers.pet.weight')} value={weight} />
    </Grid>
  );
}

export function PetDetail({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const { refresh } = useSyncActions();
  const petId = pet.id;
  const owner = useRecord('customer', pet.customerId);
  const bookings = useUpcomingBookings('petId', petId);

  return (
    <Screen
      title={t('customers.pet.label')}
      width="form"
      actions={
        can('manageCustomers') && (
          <IconButton
            icon="create-outline"
            label={t('customers.pet.edit')}
            onPress={() => navigation.navigate('PetForm', { petId })}
          />
        )
      }
      footer={
        can('manageBookings') &&
        !pet.deceased && (
          <Button
            icon="calendar-outline"
            label={t('customers.pet.newBooking')}
            onPress={() => navigation.navigate('BookingForm', { petId })}
          />
        )
      }
      onRefresh={refresh}
    >
      <PetCard pet={pet} />
      <PetFigures pet={pet} />
      <ListCard>
        <ListRow
          icon="medkit-outline"
          tone="clinic"
          title={t('customers.pet.medicalRecord')}
          subtitle={t('customers.pet.medicalRecordHint')}
          onPress={() => navigation.navigate('MedicalRecord', { petId })}
        />
      </ListCard>
      {owner && (
        <Stack gap="sm">
          <SectionHeader title={t('customers.pet.owner')} />
          <ListCard>
            <CustomerRow
              customer={owner}
              onPress={() => navigation.navigate('CustomerDetail', { customerId: owner.id })}
            />
          </ListCard>
        </Stack>
      )}
      <UpcomingBookings bookings={bookings} />
    </Screen>
  );
}
