import { listRoomStays, listStaysOnNight } from '@domain/bookings/roomCapacity';
import { compareNames } from '@domain/compare';
import { useTranslation } from 'react-i18next';

import type { Room, Visit } from '@/api/types';
import type { Option } from '@/components/ui';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { useRecordsBy } from '@/sync/hooks';

import { useBranchToday } from '../branchTime';

export interface RoomChoice extends Option<string> {
  room: Room;
}

/** Lists the rooms that the pet could move into tonight first; a full room cannot be chosen. */
export function useRoomChoices(visit: Visit): RoomChoice[] {
  const { t } = useTranslation();
  const format = useFormat();
  const rooms = useRecordsBy('room', 'branchId', visit.branchId);
  const sources = {
    bookings: useRecordsBy('booking', 'branchId', visit.branchId),
    visits: useRecordsBy('visit', 'status', 'admitted'),
    today: useBranchToday(visit.branchId),
  };

  return rooms
    .filter((room) => !room.archived && room.id !== visit.roomId)
    .map((room) => {
      const stays = listStaysOnNight(listRoomStays(room.id, sources), sources.today);
      const freeCount = room.capacity - stays.filter((stay) => stay.petId !== visit.petId).length;
      const description = joinDetails([
        room.type,
        t('clinic.stay.dailyRate', { amount: format.money(room.dailyRate) }),
        freeCount > 0 ? t('clinic.stay.freeCount', { count: freeCount }) : t('clinic.stay.full'),
      ]);
      return { value: room.id, label: room.name, description, disabled: freeCount <= 0, room };
    })
    .sort((a, b) => Number(a.disabled) - Number(b.disabled) || compareNames(a.label, b.label));
}
