import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/api/types';
import { Avatar, Badge, ListRow } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import { useIsPending, useRecordsBy } from '@/sync/hooks';

interface CustomerRowProps {
  customer: Customer;
  selected?: boolean;
  chevron?: boolean;
  onPress?: () => void;
}

export function CustomerRow({ customer, ...rowProps }: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const pets = useRecordsBy('pet', 'customerId', customer.id);
  const isPending = useIsPending(customer.id);
  const petNames = pets.filter((pet) => !pet.deceased).map((pet) => pet.name);
  const details = [customer.phone || customer.email, petNames.sort().join(', ')];

  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={customer.name} size={44} />}
      title={customer.name}
      subtitle={joinDetails(details)}
      trailing={isPending && <Badge tone="warning" label={t('common.savedHere')} />}
    />
  );
}
