import { z } from 'zod';

import { countDaysBetween } from '../domain/dates';
import { dateField, idField } from '../domain/fields';
import { bookingRecord, doctorSlotRecord } from '../domain/records/bookingRecords';

const MAX_RANGE_DAYS = 62;

export const bookingRangeQuery = z
  .object({ branchId: idField, from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ['to'],
    message: `from and to must span 1 to ${MAX_RANGE_DAYS} days`,
  });
export type BookingRangeQuery = z.infer<typeof bookingRangeQuery>;

export const bookingListResponse = z
  .object({ bookings: z.array(bookingRecord) })
  .meta({ id: 'BookingListResponse' });
export type BookingListResponse = z.infer<typeof bookingListResponse>;

export const doctorSlotListResponse = z
  .object({ slots: z.array(doctorSlotRecord) })
  .meta({ id: 'DoctorSlotListResponse' });
export type DoctorSlotListResponse = z.infer<typeof doctorSlotListResponse>;
