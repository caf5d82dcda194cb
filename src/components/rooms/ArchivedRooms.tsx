import { compareByName } from '@domain/compare';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useRecordsBy } from '@/sync/hooks';

import { useRoomDescription } from './useRoomDescription';

export function ArchivedRooms(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeRoom = useRoomDescription();
  const rooms = useRecordsBy('room', 'branchId', useSession().branch.id)
    .filter((room) => room.archived)
    .sort(compareByName);
  if (rooms.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('bookings.rooms.archivedRooms')} />
      <ListCard>
        {rooms.map((room) => (
          <ListRow
            key={room.id}
            icon="archive-outline"
            tone="neutral"
            title={room.name}
            subtitle={describeRoom(room)}
            onPress={() => navigation.navigate('RoomForm', { roomId: room.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
