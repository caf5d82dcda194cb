import { addDaysToDate, countDaysBetween, getDatePart, listDates } from '../dates';
import { ConflictError } from '../errors';
import type { RecordOf } from '../records';
import { hasArrived, isActiveBooking } from './bookingStatus';
import type { Period } from './wallClock';

// A night is named by the date on which it begins.

export type StayBooking = Pick<
  RecordOf<'booking'>,
  'id' | 'petId' | 'roomId' | 'start' | 'end' | 'status'
>;
export type InpatientVisit = Pick<RecordOf<'visit'>, 'id' | 'petId' | 'roomId' | 'status'>;
export type RoomCapacity = Pick<RecordOf<'room'>, 'id' | 'name' | 'capacity'>;

export interface OccupancySources {
  bookings: readonly StayBooking[];
  visits: readonly InpatientVisit[];
  today: string;
}

export interface NightRange {
  firstNight: string;
  /** The date of departure, whose night is not included. */
  endDate: string;
}

/** One place in a room, held by a hotel booking or by an inpatient's visit. */
export interface RoomStay extends NightRange {
  source: 'booking' | 'visit';
  id: string;
  petId: string;
}

export interface FullNight {
  night: string;
  stays: RoomStay[];
}

/** Returns the calendar nights between two wall-clock times, at least one. */
export function getBookedNights(period: Period): NightRange {
  const firstNight = getDatePart(period.start);
  const endDate = getDatePart(period.end);
  return { firstNight, endDate: endDate > firstNight ? endDate : addDaysToDate(firstNight, 1) };
}

export function countNights(period: Period): number {
  const { firstNight, endDate } = getBookedNights(period);
  return countDaysBetween(firstNight, endDate);
}

export function listNights({ firstNight, endDate }: NightRange): string[] {
  return listDates(firstNight, endDate).slice(0, -1);
}

function getTonight(today: string): NightRange {
  return { firstNight: today, endDate: addDaysToDate(today, 1) };
}

/** A pet that is checked in holds its place from tonight on, whatever its planned end. */
export function getHeldNights(booking: StayBooking, today: string): NightRange {
  const bookedNights = getBookedNights(booking);
  if (!hasArrived(booking)) return bookedNights;
  if (bookedNights.endDate <= today) return getTonight(today);
  return { firstNight: today, endDate: bookedNights.endDate };
}

/** An inpatient has no planned end, so it holds tonight only. */
export function listRoomStays(roomId: string, sources: OccupancySources): RoomStay[] {
  const guests = sources.bookings
    .filter((booking) => booking.roomId === roomId && isActiveBooking(booking))
    .map((booking): RoomStay => {
      const { id, petId } = booking;
      return { source: 'booking', id, petId, ...getHeldNights(booking, sources.today) };
    });
  const inpatients = sources.visits
    .filter((visit) => visit.roomId === roomId && visit.status === 'admitted')
    .map(({ id, petId }): RoomStay => {
      return { source: 'visit', id, petId, ...getTonight(sources.today) };
    });
  return [...guests, ...inpatients];
}

export function listStaysOnNight(stays: readonly RoomStay[], night: string): RoomStay[] {
  return stays.filter((stay) => stay.firstNight <= night && night < stay.endDate);
}

/** Returns the nights of `nights` on which `stays` take every one of `capacity` places. */
export function listFullNights(
  stays: readonly RoomStay[],
  capacity: number,
  nights: NightRange,
): FullNight[] {
  return listNights(nights)
    .map((night) => ({ night, stays: listStaysOnNight(stays, night) }))
    .filter((occupancy) => occupancy.stays.length >= capacity);
}

/** Returns the stays that fill `room` tonight, or null when it has a place for `petId`. */
export function findFullRoomTonight(
  room: RoomCapacity,
  petId: string,
  sources: OccupancySources,
): FullNight | null {
  const otherStays = listRoomStays(room.id, sources).filter((stay) => stay.petId !== petId);
  return listFullNights(otherStays, room.capacity, getTonight(sources.today))[0] ?? null;
}

export function createRoomFullError(
  room: RoomCapacity,
  { night, stays }: FullNight,
  getPetName: (petId: string) => string,
): ConflictError {
  return new ConflictError(
    'room_full',
    `room ${room.id} has no place left of capacity ${room.capacity} on the night of ${night}`,
    {
      roomName: room.name,
      night,
      petNames: stays.map((stay) => getPetName(stay.petId)).join(', '),
      bookingId: stays.find((stay) => stay.source === 'booking')?.id ?? null,
    },
  );
}
