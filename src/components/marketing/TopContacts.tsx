import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Avatar, ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';
import { useFormat } from '@/i18n';

export function TopContacts({ contacts }: { contacts: Schemas['SegmentContact'][] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Stack gap="sm">
      <SectionHeader title={t('customers.marketing.preview')} />
      <ListCard>
        {contacts.map(({ id, name, totalSpend, lastVisitDate }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={lastVisitDate && format.date(lastVisitDate)}
            value={format.money(totalSpend)}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
