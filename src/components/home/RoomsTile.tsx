import { hasArrived } from '@domain/bookings/bookingStatus';
import { getDatePart } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '@/components/ui';
import { useToday } from '@/contexts/useToday';

import { useBranchRecords, type HomeScope } from './useBranchRecords';

export function RoomsTile({ branchIds }: HomeScope): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const guests = useBranchRecords('booking', branchIds).filter(
    (booking) => booking.type === 'hotel' && hasArrived(booking),
  );
  const inpatients = useBranchRecords('visit', branchIds).filter(
    (visit) => visit.status === 'admitted',
  );
  const occupiedIds = new Set([...guests, ...inpatients].map(({ roomId }) => roomId));
  const rooms = useBranchRecords('room', branchIds).filter(
    (room) => !room.archived || occupiedIds.has(room.id),
  );
  const departureCount = guests.filter((guest) => getDatePart(guest.end) <= today).length;

  return (
    <StatTile
      icon="bed-outline"
      tone="hotel"
      label={t('dashboard.rooms.title')}
      value={t('dashboard.rooms.value', { occupied: occupiedIds.size, total: rooms.length })}
      caption={t('dashboard.rooms.departures', { count: departureCount })}
      onPress={() => navigation.navigate('Rooms')}
    />
  );
}
