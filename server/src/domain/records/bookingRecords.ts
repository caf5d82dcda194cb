import { z } from 'zod';

import { BOOKING_STATUSES, BOOKING_TYPES } from '../enums';

export const roomRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    name: z.string(),
    type: z.string(),
    capacity: z.number(),
    dailyRate: z.number(),
    archived: z.boolean(),
  })
  .meta({ id: 'Room' });

export const doctorSlotRecord = z
  .object({
    id: z.string(),
    staffId: z.string(),
    branchId: z.string(),
    /** 0 is Sunday. */
    weekday: z.number(),
    /** `HH:mm`, as is `end`. */
    start: z.string(),
    end: z.string(),
    slotMin: z.number(),
  })
  .meta({ id: 'DoctorSlot' });

export const bookingRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    type: z.enum(BOOKING_TYPES),
    petId: z.string(),
    serviceId: z.string().nullable(),
    staffId: z.string().nullable(),
    roomId: z.string().nullable(),
    /** Rooms that the guest moved out of, in order. Each covers the nights before its `untilDate`. */
    formerRooms: z.array(z.object({ roomId: z.string(), untilDate: z.string() })),
    /** Wall-clock time in the branch, as is `end`. */
    start: z.string(),
    end: z.string(),
    status: z.enum(BOOKING_STATUSES),
    note: z.string(),
    /** True while it overlaps another booking that was saved offline. */
    hasConflict: z.boolean(),
    offlineCreated: z.boolean(),
  })
  .meta({ id: 'Booking' });
