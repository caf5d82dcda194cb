import { Op } from 'sequelize';

import type { Schedule, ScheduledBooking } from '../../domain/bookings/bookingConflicts';
import { ACTIVE_STATUSES } from '../../domain/bookings/bookingStatus';
import { toBusinessDate } from '../../domain/dates';
import { Booking } from '../../models/Booking';
import { Branch } from '../../models/Branch';
import { Pet } from '../../models/Pet';
import { Room } from '../../models/Room';
import { Visit } from '../../models/Visit';
import type { ReadContext } from '../context';

// These queries span the business, because a doctor's time is shared between branches.
// Nothing that they return may reach a client unfiltered.

async function getToday({ now, transaction }: ReadContext, branchId: string): Promise<string> {
  const branch = await Branch.findByPk(branchId, { transaction, rejectOnEmpty: true });
  return toBusinessDate(now, branch.timeZone);
}

export async function loadRoomSchedule(context: ReadContext, room: Room): Promise<Schedule> {
  const { transaction } = context;
  const { id: roomId, businessId, branchId } = room;
  const bookings = await Booking.findAll({
    where: { roomId, status: ACTIVE_STATUSES },
    order: ['start'],
    raw: true,
    transaction,
  });
  const visits = await Visit.findAll({
    where: { businessId, branchId, roomId, status: 'admitted' },
    raw: true,
    transaction,
  });
  return { bookings, visits, rooms: [room], today: await getToday(context, branchId) };
}

/** Loads everything that could conflict with `booking`. */
export async function loadSchedule(
  context: ReadContext,
  booking: ScheduledBooking,
): Promise<Schedule> {
  const { transaction } = context;
  if (booking.roomId) {
    const room = await Room.findByPk(booking.roomId, { transaction, rejectOnEmpty: true });
    return loadRoomSchedule(context, room);
  }

  const bookings = await Booking.findAll({
    where: {
      staffId: booking.staffId,
      status: ACTIVE_STATUSES,
      start: { [Op.lt]: booking.end },
      end: { [Op.gt]: booking.start },
    },
    order: ['start'],
    raw: true,
    transaction,
  });
  return { bookings, visits: [], rooms: [], today: await getToday(context, booking.branchId) };
}

/** Returns the function that names a pet of `schedule`. */
export async function loadPetNames(
  { transaction }: ReadContext,
  schedule: Schedule,
): Promise<(petId: string) => string> {
  const petIds = [...schedule.bookings, ...schedule.visits].map((record) => record.petId);
  const pets = await Pet.findAll({
    where: { id: petIds },
    attributes: ['id', 'name'],
    transaction,
  });
  const namesById = new Map(pets.map((pet) => [pet.id, pet.name]));
  return (petId) => namesById.get(petId) ?? '';
}
