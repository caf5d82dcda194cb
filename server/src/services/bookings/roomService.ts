import {
  createRoomFullError,
  findFullRoomTonight,
  listRoomStays,
  listStaysOnNight,
} from '../../domain/bookings/roomCapacity';
import type { RoomChangesInput, RoomInput } from '../../domain/bookings/roomInputs';
import { ConflictError } from '../../domain/errors';
import { ReplacedPrice } from '../../models/ReplacedPrice';
import { Room } from '../../models/Room';
import { recordAuditEntry } from '../audit/auditLog';
import type { WriteContext } from '../context';
import { findOwnedRow, getActiveBranch, getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';
import type { MutationContext } from '../sync/mutationHandler';
import { clearResolvedConflicts, flagBookings } from './bookingState';
import { loadPetNames, loadRoomSchedule } from './scheduleQueries';

function trackRoom(context: WriteContext, room: Room): void {
  trackChange(context, { type: 'room', id: room.id, branchId: room.branchId });
}

export async function createRoom(context: WriteContext, input: RoomInput): Promise<Room> {
  const { business, transaction } = context;
  const existingRoom = input.id ? await findOwnedRow(context, Room, input.id) : null;
  if (existingRoom) return existingRoom;

  await getActiveBranch(context, input.branchId);
  const room = await Room.create({ ...input, businessId: business.id }, { transaction });
  trackRoom(context, room);
  return room;
}

async function assertStaysFit(context: WriteContext, room: Room, capacity: number): Promise<void> {
  const schedule = await loadRoomSchedule(context, room);
  const { today } = schedule;
  const stays = listRoomStays(room.id, schedule);
  // Occupancy only rises when a stay begins, so those nights hold every peak.
  const peakNights = stays.map((stay) => (stay.firstNight < today ? today : stay.firstNight));
  for (const night of peakNights.sort()) {
    const petCount = listStaysOnNight(stays, night).length;
    if (petCount > capacity) {
      throw new ConflictError(
        'capacity_below_occupancy',
        `capacity ${capacity} is below the ${petCount} stays on the night of ${night}`,
        { night, petCount },
      );
    }
  }
}

export async function updateRoom(
  context: WriteContext,
  id: string,
  changes: RoomChangesInput,
): Promise<Room> {
  const { business, now, transaction } = context;
  const room = await getOwnedRow(context, Room, id);
  if (changes.capacity !== undefined && changes.capacity < room.capacity) {
    await assertStaysFit(context, room, changes.capacity);
  }
  if (changes.dailyRate !== undefined && changes.dailyRate !== room.dailyRate) {
    await ReplacedPrice.create(
      { businessId: business.id, itemId: id, price: room.dailyRate, replacedAt: now },
      { transaction },
    );
  }

  await recordAuditEntry(context, { type: 'room', id, name: room.name }, room.toJSON(), changes);
  await room.update(changes, { transaction });
  trackRoom(context, room);
  await clearResolvedConflicts(context);
  return room;
}

/**
 * Checks that `room` can take the inpatient `petId` tonight. A full room is refused, unless the
 * admission was saved offline: then the pet is already there, and the room's bookings are flagged.
 */
export async function refuseOrFlagFullRoom(
  context: MutationContext,
  room: Room,
  petId: string,
): Promise<void> {
  const schedule = await loadRoomSchedule(context, room);
  const fullNight = findFullRoomTonight(room, petId, schedule);
  if (!fullNight) return;

  if (!context.offlineCreated) {
    throw createRoomFullError(room, fullNight, await loadPetNames(context, schedule));
  }
  const guests = fullNight.stays.filter((stay) => stay.source === 'booking');
  await flagBookings(
    context,
    guests.map((stay) => stay.id),
  );
}
