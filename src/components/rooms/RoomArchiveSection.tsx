import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateRoom } from '@/api/bookings';
import type { Room } from '@/api/types';
import { useUpcomingBookings } from '@/components/bookings/bookingHooks';
import { UpcomingBookings } from '@/components/bookings/UpcomingBookings';
import { Banner, Button, useConfirm } from '@/components/ui';

/** Archives or restores a room, below the bookings that an archive affects. */
export function RoomArchiveSection({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const updateRoom = useUpdateRoom(room.id);
  const bookings = useUpcomingBookings('roomId', room.id);

  async function archiveRoom(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('bookings.rooms.archiveTitle', { name: room.name }),
      message:
        bookings.length > 0
          ? t('bookings.rooms.archiveAffected', { count: bookings.length })
          : t('bookings.rooms.archiveMessage'),
      confirmLabel: t('common.archive'),
      destructive: true,
    });
    if (isConfirmed) await updateRoom.mutateAsync({ archived: true });
  }

  return (
    <>
      {room.archived && (
        <Banner
          tone="warning"
          icon="archive-outline"
          message={t('bookings.rooms.archivedNotice')}
          action={{
            label: t('common.restore'),
            onPress: () => updateRoom.mutateAsync({ archived: false }),
          }}
        />
      )}
      <UpcomingBookings bookings={bookings} />
      {!room.archived && (
        <Button
          variant="dangerGhost"
          icon="archive-outline"
          label={t('bookings.rooms.archive')}
          onPress={archiveRoom}
        />
      )}
    </>
  );
}
