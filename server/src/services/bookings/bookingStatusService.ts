import { applyStatusChange, needsConflictCheck } from '../../domain/bookings/bookingChanges';
import {
  buildBookingCharges,
  listStayRoomIds,
  type BookingPrices,
} from '../../domain/bookings/bookingCharges';
import { getBookingVisitId } from '../../domain/clinic/visitOpening';
import { toWallClockTime } from '../../domain/dates';
import type { PayloadOf } from '../../domain/mutations';
import type { RecordOf } from '../../domain/records';
import { Item } from '../../models/Item';
import { Pet } from '../../models/Pet';
import { Room } from '../../models/Room';
import { assertChargePrice } from '../charges/chargePrices';
import { createCharge } from '../charges/chargeService';
import { openVisit } from '../clinic/openVisit';
import type { ReadContext } from '../context';
import { getBranch, getBusinessDate, getOwnedRow } from '../scope';
import { serializeRecord } from '../serialize';
import type { MutationContext } from '../sync/mutationHandler';
import { getBooking } from './bookingQueries';
import { clearResolvedConflicts, refuseOrFlagConflict, trackBooking } from './bookingState';

type StatusChange = PayloadOf<'booking.setStatus'>;

/** Returns the prices that the device showed, once they are checked against the catalog. */
async function loadPrices(
  context: ReadContext,
  booking: RecordOf<'booking'>,
  { servicePrice, dailyRates = [] }: StatusChange,
): Promise<BookingPrices> {
  const rooms = [];
  for (const roomId of listStayRoomIds(booking)) {
    const { id, name, dailyRate: catalogRate } = await getOwnedRow(context, Room, roomId);
    const dailyRate = dailyRates.find((rate) => rate.roomId === id)?.dailyRate ?? catalogRate;
    await assertChargePrice(context, { id, name, price: catalogRate }, dailyRate);
    rooms.push({ id, name, dailyRate });
  }
  if (!booking.serviceId) return { rooms, service: null };

  const service = await getOwnedRow(context, Item, booking.serviceId);
  const price = servicePrice ?? service.price;
  await assertChargePrice(context, service, price);
  return { rooms, service: { ...service.get(), price } };
}

async function chargeBooking(
  context: MutationContext,
  booking: RecordOf<'booking'>,
  change: StatusChange,
): Promise<void> {
  const prices = await loadPrices(context, booking, change);
  const pet = await getOwnedRow(context, Pet, booking.petId);
  const charges = buildBookingCharges(booking, prices, {
    customerId: pet.customerId,
    businessDate: await getBusinessDate(context, booking.branchId, context.occurredAt),
    createdAt: context.occurredAt.toISOString(),
  });
  for (const charge of charges) await createCharge(context, charge);
}

export async function changeBookingStatus(
  context: MutationContext,
  change: StatusChange,
): Promise<void> {
  const { occurredAt, offlineCreated, transaction } = context;
  const booking = await getBooking(context, change.id);
  const { timeZone } = await getBranch(context, booking.branchId);
  const previous = serializeRecord('booking', booking);
  const now = toWallClockTime(occurredAt, timeZone);
  const changed = applyStatusChange(previous, change, { now, offlineCreated });
  if (!changed) return;

  await booking.update(changed, { transaction });
  trackBooking(context, booking);
  if (needsConflictCheck(previous, changed)) await refuseOrFlagConflict(context, booking);
  await clearResolvedConflicts(context);

  if (changed.status === 'done') await chargeBooking(context, changed, change);
  if (changed.type === 'clinic' && changed.status === 'checked_in') {
    await openVisit(context, {
      id: getBookingVisitId(changed.id),
      branchId: changed.branchId,
      petId: changed.petId,
      bookingId: changed.id,
      doctorId: changed.staffId,
      serviceId: changed.serviceId,
      servicePrice: change.servicePrice,
      occurredAt,
    });
  }
}
