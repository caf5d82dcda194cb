import { z } from 'zod';

import { BOOKING_STATUSES, BOOKING_TYPES } from '../enums';
import { amountField, dateField, idField, noteField, wallClockTimeField } from '../fields';
import type { MutationDefinitions } from './mutationDefinition';

const MAX_ROOMS_PER_STAY = 400;

const bookingFields = z.object({
  serviceId: idField.nullable(),
  staffId: idField.nullable(),
  roomId: idField.nullable(),
  start: wallClockTimeField,
  end: wallClockTimeField,
  note: noteField,
});

export const bookingMutations = {
  'booking.create': {
    permission: 'manageBookings',
    payload: bookingFields.extend({
      id: idField,
      branchId: idField,
      type: z.enum(BOOKING_TYPES),
      petId: idField,
    }),
  },
  'booking.update': {
    permission: 'manageBookings',
    payload: bookingFields.partial().extend({ id: idField }),
  },
  'booking.setStatus': {
    permission: 'changeBookingStatus',
    payload: z.object({
      id: idField,
      status: z.enum(BOOKING_STATUSES).exclude(['booked']),
      /** The date on which a hotel stay ends, when it is not the date of the mutation. */
      checkOutDate: dateField.optional(),
      /** With `dailyRates`, the prices that the device showed. The catalog's apply without them. */
      servicePrice: amountField.optional(),
      dailyRates: z
        .array(z.object({ roomId: idField, dailyRate: amountField }))
        .max(MAX_ROOMS_PER_STAY)
        .optional(),
    }),
  },
} satisfies MutationDefinitions;
