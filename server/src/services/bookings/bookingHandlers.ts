import type { bookingMutations } from '../../domain/mutations/bookingMutations';
import type { MutationHandlers } from '../sync/mutationHandler';
import { createBooking, updateBooking } from './bookingService';
import { changeBookingStatus } from './bookingStatusService';

export const bookingHandlers: MutationHandlers<keyof typeof bookingMutations> = {
  'booking.create': createBooking,
  'booking.update': updateBooking,
  'booking.setStatus': changeBookingStatus,
};
