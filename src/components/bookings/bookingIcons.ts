import type { BookingType } from '@domain/enums';

import type { IconName } from '@/components/ui';

export const BOOKING_TYPE_ICONS: Record<BookingType, IconName> = {
  clinic: 'medkit-outline',
  groom: 'cut-outline',
  hotel: 'bed-outline',
};
