import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { AgendaRow } from '@/components/bookings/AgendaRow';
import { ArchivedRooms } from '@/components/rooms/ArchivedRooms';
import { NoRoomsState } from '@/components/rooms/NoRoomsState';
import { RoomCard } from '@/components/rooms/RoomCard';
import { useRoomOccupancy } from '@/components/rooms/useRoomOccupancy';
import { SyncBadge } from '@/components/sync/SyncBadge';
import {
  Grid,
  IconButton,
  ListCard,
  Screen,
  SectionHeader,
  Stack,
  StatTile,
} from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useSyncActions } from '@/sync/hooks';

function renderStayList(title: string, stays: Booking[]): ReactElement | null {
  if (stays.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <ListCard>
        {stays.map((stay) => (
          <AgendaRow key={stay.id} booking={stay} />
        ))}
      </ListCard>
    </Stack>
  );
}

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useSession();
  const { refresh } = useSyncActions();
  const { rooms, occupiedRoomCount, arrivals, departures } = useRoomOccupancy();

  return (
    <Screen
      title={t('navigation.destinations.Rooms')}
      onRefresh={refresh}
      actions={
        <>
          <SyncBadge />
          {can('manageBusiness') && rooms.length > 0 && (
            <IconButton
              icon="add"
              variant="primary"
              label={t('bookings.rooms.add')}
              onPress={() => navigation.navigate('RoomForm')}
            />
          )}
        </>
      }
    >
      {rooms.length === 0 ? (
        <NoRoomsState />
      ) : (
        <>
          <Grid columns={3} gap="sm">
            <StatTile
              label={t('bookings.rooms.occupied')}
              value={`${occupiedRoomCount} / ${rooms.length}`}
            />
            <StatTile label={t('bookings.rooms.arriving')} value={String(arrivals.length)} />
            <StatTile label={t('bookings.rooms.leaving')} value={String(departures.length)} />
          </Grid>
          <Grid columns={1} wideColumns={2}>
            {renderStayList(t('bookings.rooms.departures'), departures)}
            {renderStayList(t('bookings.rooms.arrivals'), arrivals)}
          </Grid>
          <SectionHeader title={t('bookings.rooms.allRooms')} />
          <Grid columns={1} wideColumns={3}>
            {rooms.map((occupancy) => (
              <RoomCard key={occupancy.room.id} occupancy={occupancy} />
            ))}
          </Grid>
        </>
      )}
      {can('manageBusiness') && <ArchivedRooms />}
    </Screen>
  );
}
