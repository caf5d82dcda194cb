import { canTakeBookings } from '@domain/bookings/bookingRules';
import { GROOMING_HOURS, type WorkingHours } from '@domain/bookings/freeTimes';
import { compareByName } from '@domain/compare';
import type { BookingType } from '@domain/enums';
import type { RecordOf } from '@domain/records';

type Staff = RecordOf<'staff'>;
type AppointmentType = Exclude<BookingType, 'hotel'>;

/** A doctor, groomer or room that has a column in the calendar. */
export interface CalendarResource {
  id: string;
  name: string;
  type: BookingType;
  /** When it takes bookings. A room has none: it is booked by the night. */
  hours: readonly WorkingHours[];
  /** The pets that it takes at a time. Zero when it only shows earlier bookings. */
  capacity: number;
}

export interface StaffSources {
  branchId: string;
  staff: readonly Staff[];
  slots: readonly RecordOf<'doctorSlot'>[];
  bookings: readonly RecordOf<'booking'>[];
}

export function getWorkingHours(
  type: BookingType,
  staffId: string,
  branchSlots: readonly RecordOf<'doctorSlot'>[],
): readonly WorkingHours[] {
  if (type === 'groom') return GROOMING_HOURS;
  return branchSlots.filter((slot) => slot.staffId === staffId);
}

/** Owners come last: they can groom, but seldom do when the branch has groomers. */
export function listBookableStaff(
  staff: readonly Staff[],
  type: BookingType,
  branchId: string,
): Staff[] {
  const getRank = (member: Staff): number => Number(type === 'groom' && member.role === 'owner');
  return staff
    .filter((member) => canTakeBookings(member, type, branchId))
    .sort((first, second) => getRank(first) - getRank(second) || compareByName(first, second));
}

function listResourcesOfType(type: AppointmentType, sources: StaffSources): CalendarResource[] {
  const { branchId, staff, slots, bookings } = sources;
  const bookedIds = new Set(
    bookings.filter((booking) => booking.type === type).map((booking) => booking.staffId),
  );
  const hasColumn = (member: Staff): boolean =>
    bookedIds.has(member.id) ||
    (canTakeBookings(member, type, branchId) && (type === 'clinic' || member.role === 'groomer'));

  return staff
    .filter(hasColumn)
    .sort(compareByName)
    .map((member) => {
      const isBookable = canTakeBookings(member, type, branchId);
      const hours = isBookable ? getWorkingHours(type, member.id, slots) : [];
      return { id: member.id, name: member.name, type, hours, capacity: Number(isBookable) };
    });
}

/** Lists who takes bookings of `types`, and anyone else who has some. Nobody appears twice. */
export function listStaffResources(
  types: readonly AppointmentType[],
  sources: StaffSources,
): CalendarResource[] {
  return types
    .flatMap((type) => listResourcesOfType(type, sources))
    .filter(
      ({ id }, index, resources) => resources.findIndex((other) => other.id === id) === index,
    );
}

/** An archived room has a column only while `occupiedIds` holds it. */
export function listRoomResources(
  rooms: readonly RecordOf<'room'>[],
  occupiedIds: ReadonlySet<string>,
): CalendarResource[] {
  return rooms
    .filter((room) => !room.archived || occupiedIds.has(room.id))
    .sort(compareByName)
    .map(({ id, name, archived, capacity }) => {
      return { id, name, type: 'hotel', hours: [], capacity: archived ? 0 : capacity };
    });
}
