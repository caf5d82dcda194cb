import { listFormerRooms } from '@domain/bookings/bookingChanges';
import { hasArrived } from '@domain/bookings/bookingStatus';
import {
  addMinutesToTime,
  countMinutes,
  getTimePart,
  joinDateAndTime,
  type Period,
} from '@domain/bookings/wallClock';
import { getDatePart } from '@domain/dates';
import { BOOKING_TYPES } from '@domain/enums';
import { dateField, noteField, timeOfDayField } from '@domain/fields';
import type { PayloadOf } from '@domain/mutations';
import type { RecordOf } from '@domain/records';
import { z } from 'zod';

import { CHECK_IN_TIME, CHECK_OUT_TIME, DAY_CARE_END_TIME } from '../stayTimes';

type Booking = RecordOf<'booking'>;

const DEFAULT_DURATION_MIN = 30;

/** The form's values. An appointment uses `time`, and a stay `endDate`. */
export const bookingDraftSchema = z
  .object({
    type: z.enum(BOOKING_TYPES),
    petId: z.string().nullable(),
    serviceId: z.string().nullable(),
    staffId: z.string().nullable(),
    roomId: z.string().nullable(),
    date: dateField,
    time: timeOfDayField.nullable(),
    endDate: dateField,
    note: noteField,
  })
  .superRefine((draft, context) => {
    const requireField = (field: keyof typeof draft, rule: string): void => {
      if (draft[field]) return;
      const message = `${field} is required for a ${draft.type} booking`;
      context.addIssue({ code: 'custom', path: [field], message, params: { rule } });
    };
    requireField('petId', 'booking_needs_pet');
    if (draft.type === 'hotel') return requireField('roomId', 'booking_needs_room');
    requireField('serviceId', 'booking_needs_service');
    requireField('staffId', 'booking_needs_staff_and_service');
    requireField('time', 'booking_needs_time');
  });

export type BookingDraft = z.infer<typeof bookingDraftSchema>;

export interface DraftContext {
  /** The booking being edited, or an empty one with the new id and the branch. */
  base: Booking;
  /** The chosen service's own duration. */
  serviceDurationMin: number | null | undefined;
  today: string;
}

export function toDraft(booking: Booking): BookingDraft {
  const { type, petId, serviceId, staffId, roomId, note, start, end } = booking;
  const times = { date: getDatePart(start), time: getTimePart(start), endDate: getDatePart(end) };
  return { type, petId, serviceId, staffId, roomId, note, ...times };
}

export function buildEmptyBooking(id: string, branchId: string): Booking {
  return {
    id,
    branchId,
    type: 'clinic',
    petId: '',
    serviceId: null,
    staffId: null,
    roomId: null,
    formerRooms: [],
    start: '',
    end: '',
    status: 'booked',
    note: '',
    hasConflict: false,
    offlineCreated: false,
  };
}

function getStayPeriod({ date, endDate }: BookingDraft, base: Booking): Period {
  const start =
    date === getDatePart(base.start) ? base.start : joinDateAndTime(date, CHECK_IN_TIME);
  if (start === base.start && endDate === getDatePart(base.end)) return { start, end: base.end };
  const endTime = endDate === date ? DAY_CARE_END_TIME : CHECK_OUT_TIME;
  return { start, end: joinDateAndTime(endDate, endTime) };
}

/** Until a time is chosen it starts at midnight, from where a search covers the whole date. */
function getAppointmentPeriod(draft: BookingDraft, context: DraftContext): Period {
  const { base, serviceDurationMin } = context;
  const isServiceKept = base.serviceId !== null && base.serviceId === draft.serviceId;
  const durationMin = isServiceKept ? countMinutes(base) : serviceDurationMin;
  const start = joinDateAndTime(draft.date, draft.time ?? '00:00');
  return { start, end: addMinutesToTime(start, durationMin ?? DEFAULT_DURATION_MIN) };
}

/** Returns the booking that `draft` describes so far. */
export function toPlannedBooking(draft: BookingDraft, context: DraftContext): Booking {
  const { base, today } = context;
  const { type, petId, serviceId, staffId, roomId, note } = draft;
  const placement =
    type === 'hotel'
      ? { staffId: null, roomId, ...getStayPeriod(draft, base) }
      : { staffId, roomId: null, ...getAppointmentPeriod(draft, context) };
  const booking = { ...base, type, petId: petId ?? '', serviceId, note, ...placement };
  return { ...booking, formerRooms: listFormerRooms(base, booking, today) };
}

/** Sends changed fields only, but both ends of a moved booking, so that two edits cannot mix them. */
export function toBookingChanges(original: Booking, edited: Booking): PayloadOf<'booking.update'> {
  const { serviceId, staffId, roomId, start, end, note } = edited;
  const isMoved = start !== original.start || end !== original.end;
  return {
    id: original.id,
    ...(serviceId !== original.serviceId && { serviceId }),
    ...(staffId !== original.staffId && { staffId }),
    ...(roomId !== original.roomId && { roomId }),
    ...(note !== original.note && { note }),
    ...(isMoved && (hasArrived(original) ? { end } : { start, end })),
  };
}
