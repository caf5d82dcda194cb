import { useTranslation } from 'react-i18next';

import type { Room } from '@/api/types';
import { useFormat } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

/** Returns the function that words a room's type, capacity and rate. */
export function useRoomDescription(): (room: Room) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ type, capacity, dailyRate }) =>
    joinDetails([
      type,
      t('bookings.rooms.places', { count: capacity }),
      t('bookings.rooms.perNight', { rate: format.money(dailyRate) }),
    ]);
}
