import { compareByName } from '@domain/compare';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/api/types';
import { PetRow } from '@/components/pets/PetRow';
import {
  Avatar,
  Badge,
  Card,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useIsPending, useRecordsBy, useSyncActions } from '@/sync/hooks';

import { CustomerActions } from './CustomerActions';
import { CustomerFigures } from './CustomerFigures';
import { PackageCredits } from './PackageCredits';

function CustomerCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const isPending = useIsPending(customer.id);
  const contacts = [customer.phone, customer.email].filter(Boolean).join('\n');

  return (
    <Card>
      <Row gap="lg">
        <Avatar name={customer.name} size={64} />
        <Stack flex gap="none">
          <Text variant="section" role="heading" aria-level={2}>
            {customer.name}
          </Text>
          <Text selectable variant="label" weight="regular" tone="muted">
            {contacts || t('customers.detail.noContact')}
          </Text>
        </Stack>
      </Row>
      {(isPending || customer.noMarketing) && (
        <Row wrap>
          {isPending && (
            <Badge tone="warning" icon="cloud-offline-outline" label={t('common.savedHere')} />
          )}
          {customer.noMarketing && (
            <Badge
              tone="neutral"
              icon="notifications-off-outline"
              label={t('customers.detail.noMarketing')}
            />
          )}
        </Row>
      )}
      <CustomerActions customer={customer} />
    </Card>
  );
}

function CustomerPets({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = useSession().can('manageCustomers');
  const pets = [...useRecordsBy('pet', 'customerId', customerId)].sort(
    (first, second) =>
      Number(first.deceased) - Number(second.deceased) || compareByName(first, second),
  );
  if (pets.length === 0 && !canAdd) return null;

  return (
    <Stack gap="sm">
      <SectionHeader title={t('navigation.destinations.Pets')} />
      <ListCard>
        {pets.map((pet) => (
          <PetRow
            key={pet.id}
            pet={pet}
            onPress={() => navigation.navigate('PetDetail', { petId: pet.id })}
          />
        ))}
        {canAdd && (
          <ListRow
            icon="add"
            title={t('customers.detail.addPet')}
            titleTone="brand"
            chevron={false}
            onPress={() => navigation.navigate('PetForm', { customerId })}
          />
        )}
      </ListCard>
    </Stack>
  );
}

export function CustomerDetail({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useSession();
  const { refresh } = useSyncActions();
  const customerId = customer.id;

  return (
    <Screen
      title={t('customers.detail.title')}
      subtitle={t('customers.detail.since', { date: format.date(customer.createdAt, 'monthYear') })}
      width="form"
      actions={
        can('manageCustomers') && (
          <IconButton
            icon="create-outline"
            label={t('customers.edit')}
            onPress={() => navigation.navigate('CustomerForm', { customerId })}
          />
        )
      }
      onRefresh={refresh}
    >
      <CustomerCard customer={customer} />
      {can('sell') && <CustomerFigures customerId={customerId} />}
      <CustomerPets customerId={customerId} />
      <PackageCredits customerId={customerId} />
      {customer.notes !== '' && (
        <Stack gap="sm">
          <SectionHeader title={t('customers.form.notes')} />
          <Card>
            <Text selectable>{customer.notes}</Text>
          </Card>
        </Stack>
      )}
    </Screen>
  );
}
