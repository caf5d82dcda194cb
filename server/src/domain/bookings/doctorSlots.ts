import { z } from 'zod';

import { ConflictError } from '../errors';
import { idField, timeOfDayField } from '../fields';
import type { RecordOf } from '../records';
import { isOverlapping } from './bookingConflicts';
import { toMinuteOfDay } from './wallClock';

const MAX_SLOTS_PER_REQUEST = 100;

export const slotHoursInput = z
  .object({
    branchId: idField,
    start: timeOfDayField,
    end: timeOfDayField,
    slotMin: z.int().min(5).max(480),
  })
  .superRefine(({ start, end, slotMin }, context) => {
    const durationMin = toMinuteOfDay(end) - toMinuteOfDay(start);
    if (durationMin <= 0) {
      context.addIssue({
        code: 'custom',
        path: ['end'],
        message: `end ${end} must be after start ${start}`,
        params: { rule: 'end_before_start' },
      });
    } else if (slotMin > durationMin) {
      context.addIssue({
        code: 'custom',
        path: ['slotMin'],
        message: `slotMin ${slotMin} exceeds the ${durationMin} minutes from start to end`,
        params: { rule: 'slot_longer_than_hours' },
      });
    }
  });

export const weekdayField = z.int().min(0).max(6);

export const doctorSlotInput = slotHoursInput.safeExtend({ weekday: weekdayField });
export type DoctorSlotInput = z.infer<typeof doctorSlotInput>;

export const doctorSlotsInput = z.object({
  staffId: idField,
  slots: z.array(doctorSlotInput).min(1).max(MAX_SLOTS_PER_REQUEST),
});
export type DoctorSlotsInput = z.infer<typeof doctorSlotsInput>;

type WeeklyHours = Pick<RecordOf<'doctorSlot'>, 'weekday' | 'start' | 'end'>;

/** `otherSlots` are the same doctor's in every branch: nobody works in two at once. */
export function assertNoSlotOverlap(slot: WeeklyHours, otherSlots: readonly WeeklyHours[]): void {
  const overlappingSlot = otherSlots.find(
    (other) => other.weekday === slot.weekday && isOverlapping(other, slot),
  );
  if (!overlappingSlot) return;

  const { weekday, start, end } = overlappingSlot;
  throw new ConflictError(
    'slot_overlap',
    `slot ${slot.start}-${slot.end} overlaps slot ${start}-${end} on weekday ${weekday}`,
    { weekday, start, end },
  );
}
