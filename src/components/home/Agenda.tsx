import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { AgendaRow } from '@/components/bookings/AgendaRow';
import { ListCard, ListRow, SectionHeader, Stack } from '@/components/ui';

const MAX_ROW_COUNT = 6;

export function Agenda({ title, bookings }: { title: string; bookings: Booking[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Stack gap="sm">
      <SectionHeader
        title={title}
        action={{
          label: t('dashboard.agenda.seeAll'),
          onPress: () => navigation.navigate('Bookings'),
        }}
      />
      <ListCard>
        {bookings.slice(0, MAX_ROW_COUNT).map((booking) => (
          <AgendaRow key={booking.id} booking={booking} />
        ))}
        {bookings.length === 0 && (
          <ListRow
            icon="calendar-clear-outline"
            title={t('dashboard.agenda.emptyTitle')}
            subtitle={t('dashboard.agenda.emptyMessage')}
          />
        )}
      </ListCard>
    </Stack>
  );
}
