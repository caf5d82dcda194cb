import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { EmptyState, VirtualList } from '@/components/ui';

import { AgendaRow } from '../AgendaRow';
import type { CalendarSpan } from './CalendarHeader';

interface AgendaListProps {
  bookings: readonly Booking[];
  span: CalendarSpan;
  onOpen: (booking: Booking) => void;
  onAdd?: () => void;
  onRefresh: () => unknown;
}

/** Appointments in order of time, then hotel stays. It also shows what was cancelled. */
export function AgendaList({
  bookings,
  span,
  onOpen,
  onAdd,
  onRefresh,
}: AgendaListProps): ReactElement {
  const { t } = useTranslation();
  const appointments = bookings.filter((booking) => booking.type !== 'hotel');
  const stays = bookings.filter((booking) => booking.type === 'hotel');

  return (
    <VirtualList
      items={[...appointments, ...stays]}
      getKey={(booking) => booking.id}
      onRefresh={onRefresh}
      renderItem={(booking) => (
        <AgendaRow booking={booking} showDate={span === 'week'} onPress={() => onOpen(booking)} />
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('bookings.calendar.noBookings')}
          message={t(`bookings.calendar.noBookingsMessage.${span}`)}
          action={
            onAdd && { label: t('bookings.calendar.addBooking'), icon: 'add', onPress: onAdd }
          }
        />
      }
    />
  );
}
