import * as bookingController from '../controllers/bookingController';
import { doctorSlotInput, doctorSlotsInput } from '../domain/bookings/doctorSlots';
import { roomChangesInput, roomInput } from '../domain/bookings/roomInputs';
import { bookingRecord, doctorSlotRecord, roomRecord } from '../domain/records/bookingRecords';
import { defineRoute } from '../http/route';
import {
  bookingListResponse,
  bookingRangeQuery,
  doctorSlotListResponse,
} from '../schemas/bookingSchemas';
import { idParams } from '../schemas/commonSchemas';

export const bookingRoutes = [
  defineRoute({
    method: 'get',
    path: '/bookings',
    summary: "List a branch's bookings in a date range",
    access: 'viewBookings',
    query: bookingRangeQuery,
    response: bookingListResponse,
    controller: bookingController.listBookings,
  }),
  defineRoute({
    method: 'get',
    path: '/bookings/{id}',
    summary: 'Get a booking',
    access: 'viewBookings',
    params: idParams,
    response: bookingRecord,
    controller: bookingController.getBooking,
  }),
  defineRoute({
    method: 'post',
    path: '/rooms',
    summary: 'Add a room',
    access: 'manageBusiness',
    body: roomInput,
    response: roomRecord,
    controller: bookingController.createRoom,
  }),
  defineRoute({
    method: 'patch',
    path: '/rooms/{id}',
    summary: 'Edit, archive or restore a room',
    access: 'manageBusiness',
    params: idParams,
    body: roomChangesInput,
    response: roomRecord,
    controller: bookingController.updateRoom,
  }),
  defineRoute({
    method: 'post',
    path: '/doctor-slots',
    summary: 'Add weekly slots for a doctor: all of them or none',
    access: 'manageBusiness',
    body: doctorSlotsInput,
    response: doctorSlotListResponse,
    controller: bookingController.createDoctorSlots,
  }),
  defineRoute({
    method: 'put',
    path: '/doctor-slots/{id}',
    summary: 'Replace a slot with a new one',
    access: 'manageBusiness',
    params: idParams,
    body: doctorSlotInput,
    response: doctorSlotRecord,
    controller: bookingController.replaceDoctorSlot,
  }),
  defineRoute({
    method: 'delete',
    path: '/doctor-slots/{id}',
    summary: 'Delete a slot',
    access: 'manageBusiness',
    params: idParams,
    controller: bookingController.deleteDoctorSlot,
  }),
];
