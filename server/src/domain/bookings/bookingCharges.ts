import {
  buildItemCharge,
  buildRoomCharges,
  getServiceChargeId,
  type ChargeableItem,
  type RoomNight,
} from '../charges/chargeBuilders';
import { NotFoundError } from '../errors';
import { groupBy } from '../groupBy';
import { sumAmounts } from '../money';
import type { RecordOf } from '../records';
import { getBookedNights, listNights } from './roomCapacity';

type Stay = Pick<RecordOf<'booking'>, 'roomId' | 'formerRooms' | 'start' | 'end'>;

export interface BookingPrices {
  service: (ChargeableItem & { price: number }) | null;
  rooms: readonly Pick<RecordOf<'room'>, 'id' | 'name' | 'dailyRate'>[];
}

export interface RoomTotal {
  roomId: string;
  roomName: string;
  nightCount: number;
  amount: number;
}

export function listStayRoomIds({ roomId, formerRooms }: Stay): string[] {
  return roomId ? [...new Set([...formerRooms.map((room) => room.roomId), roomId])] : [];
}

/** Prices each night of a stay at the rate of the room that the guest had that night. */
function listRoomNights(stay: Stay, rooms: BookingPrices['rooms']): RoomNight[] {
  const currentRoomId = stay.roomId;
  if (!currentRoomId) return [];

  return listNights(getBookedNights(stay)).map((date) => {
    const roomId = stay.formerRooms.find((room) => date < room.untilDate)?.roomId ?? currentRoomId;
    const room = rooms.find(({ id }) => id === roomId);
    if (!room) throw new NotFoundError('Room', roomId);
    return { date, roomId, roomName: room.name, dailyRate: room.dailyRate };
  });
}

/** Adds up the nights of a stay per room. */
export function summarizeRoomNights(stay: Stay, rooms: BookingPrices['rooms']): RoomTotal[] {
  const nightsByRoomId = groupBy(listRoomNights(stay, rooms), (night) => night.roomId);
  return [...nightsByRoomId].map(([roomId, nights]) => ({
    roomId,
    roomName: nights[0]?.roomName ?? '',
    nightCount: nights.length,
    amount: sumAmounts(nights.map((night) => night.dailyRate)),
  }));
}

/** Returns what the booking costs at `prices`, before any tax that the POS adds. */
export function calculateBookingPrice(booking: Stay, { service, rooms }: BookingPrices): number {
  const nightRates = listRoomNights(booking, rooms).map((night) => night.dailyRate);
  return sumAmounts([...nightRates, service?.price ?? 0]);
}

/** Builds the charges of a finished groom or stay: one per night, and the service once. */
export function buildBookingCharges(
  booking: RecordOf<'booking'>,
  { service, rooms }: BookingPrices,
  completion: { customerId: string; businessDate: string; createdAt: string },
): RecordOf<'charge'>[] {
  const source = {
    bookingId: booking.id,
    branchId: booking.branchId,
    petId: booking.petId,
    customerId: completion.customerId,
    billable: true,
    createdAt: completion.createdAt,
  };
  const roomCharges = buildRoomCharges(source, listRoomNights(booking, rooms));
  if (!service) return roomCharges;

  const serviceCharge = buildItemCharge(source, service, {
    id: getServiceChargeId(booking.id),
    businessDate: completion.businessDate,
    qty: 1,
    price: service.price,
    // Earns a fee only when a practising Owner groomed and has one for this service.
    doctorId: booking.staffId,
  });
  return [...roomCharges, serviceCharge];
}
