import type { DoctorSlotInput, DoctorSlotsInput } from '../domain/bookings/doctorSlots';
import type { RoomChangesInput, RoomInput } from '../domain/bookings/roomInputs';
import type { RecordOf } from '../domain/records';
import type { ControllerRequest } from '../http/route';
import type {
  BookingListResponse,
  BookingRangeQuery,
  DoctorSlotListResponse,
} from '../schemas/bookingSchemas';
import type { IdParams } from '../schemas/commonSchemas';
import * as bookingQueries from '../services/bookings/bookingQueries';
import * as doctorSlotService from '../services/bookings/doctorSlotService';
import * as roomService from '../services/bookings/roomService';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

export async function listBookings({
  context,
  query,
}: ControllerRequest<{ query: BookingRangeQuery }>): Promise<BookingListResponse> {
  const bookings = await runReadTransaction(context, (readContext) =>
    bookingQueries.listBookings(readContext, query),
  );
  return { bookings };
}

export function getBooking({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<RecordOf<'booking'>> {
  return runReadTransaction(context, (readContext) =>
    bookingQueries.getBooking(readContext, params.id),
  );
}

export function createRoom({
  context,
  body,
}: ControllerRequest<{ body: RoomInput }>): Promise<RecordOf<'room'>> {
  return runWriteTransaction(context, (writeContext) => roomService.createRoom(writeContext, body));
}

export function updateRoom({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: RoomChangesInput }>): Promise<RecordOf<'room'>> {
  return runWriteTransaction(context, (writeContext) =>
    roomService.updateRoom(writeContext, params.id, body),
  );
}

export async function createDoctorSlots({
  context,
  body,
}: ControllerRequest<{ body: DoctorSlotsInput }>): Promise<DoctorSlotListResponse> {
  const slots = await runWriteTransaction(context, (writeContext) =>
    doctorSlotService.createDoctorSlots(writeContext, body),
  );
  return { slots };
}

export function replaceDoctorSlot({
  context,
  params,
  body,
}: ControllerRequest<{ params: IdParams; body: DoctorSlotInput }>): Promise<
  RecordOf<'doctorSlot'>
> {
  return runWriteTransaction(context, (writeContext) =>
    doctorSlotService.replaceDoctorSlot(writeContext, params.id, body),
  );
}

export async function deleteDoctorSlot({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<void> {
  await runWriteTransaction(context, (writeContext) =>
    doctorSlotService.deleteDoctorSlot(writeContext, params.id),
  );
}
