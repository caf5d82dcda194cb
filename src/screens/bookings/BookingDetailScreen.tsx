import type { ReactElement } from 'react';

import { BookingDetail } from '@/components/bookings/detail/BookingDetail';
import type { ScreenProps } from '@/navigation/types';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  return <BookingDetail key={route.params.bookingId} bookingId={route.params.bookingId} />;
}
