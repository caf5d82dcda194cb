import { buildRoomCharges } from '@domain/charges/chargeBuilders';
import {
  admitVisit,
  changeVisitRoom,
  dischargeVisit,
  listInpatientNights,
} from '@domain/clinic/inpatientStay';
import { applyVisitEdit } from '@domain/clinic/visitEdits';
import { buildOpenedVisit, buildVisitChargeSource } from '@domain/clinic/visitOpening';
import { dismissVisit, finishVisit, hasVisitEnded, startVisit } from '@domain/clinic/visitStatus';
import { toBusinessDate } from '@domain/dates';
import type { BookingStatus } from '@domain/enums';
import type { RecordOf } from '@domain/records';

import { changeBookingStatus } from './bookingReducers';
import { upsertRecord, type RecordChange, type RecordView, type Reducers } from './reducer';
import { findVisitCase } from './visitCase';

type Visit = RecordOf<'visit'>;

function changeVisitBooking(view: RecordView, visit: Visit, status: BookingStatus): RecordChange[] {
  return visit.bookingId ? changeBookingStatus(view, visit.bookingId, status) : [];
}

function changeVisitCharges(
  view: RecordView,
  visit: Visit,
  fields: Partial<RecordOf<'charge'>>,
): RecordChange[] {
  return view
    .listBy('charge', 'visitId', visit.id)
    .map((charge) => upsertRecord('charge', { ...charge, ...fields }));
}

export const visitReducers = {
  'visit.open': (view, payload, { createdAt }) => {
    const pet = view.get('pet', payload.petId);
    const branch = view.get('branch', payload.branchId);
    if (!pet || !branch || view.get('visit', payload.id)) return [];

    const service = payload.serviceId ? view.get('item', payload.serviceId) : undefined;
    const { visit, charges } = buildOpenedVisit({
      ...payload,
      bookingId: null,
      pet,
      service: service ? { ...service, price: payload.servicePrice ?? service.price } : null,
      timeZone: branch.timeZone,
      createdAt,
    });
    return [
      upsertRecord('visit', visit),
      ...charges.map((charge) => upsertRecord('charge', charge)),
    ];
  },

  'visit.dismiss': (view, { id }, { createdAt }) => {
    const visit = view.get('visit', id);
    if (visit?.status !== 'open' || visit.startedAt) return [];
    return [
      upsertRecord('visit', dismissVisit(visit, createdAt)),
      ...changeVisitCharges(view, visit, { billable: true, reversal: 'cancelled' }),
      ...changeVisitBooking(view, visit, 'cancelled'),
    ];
  },

  'visit.start': (view, { id, doctorId }, { createdAt }) => {
    const visit = view.get('visit', id);
    if (visit?.status !== 'open') return [];
    return [
      upsertRecord('visit', startVisit(visit, doctorId, createdAt)),
      ...changeVisitBooking(view, visit, 'in_service'),
    ];
  },

  'visit.update': (view, { id, ...edit }) => {
    const visitCase = findVisitCase(view, id);
    // The server turns an edit of an ended visit into a note.
    if (!visitCase || hasVisitEnded(visitCase.visit)) return [];

    const weightKg = edit.vitals?.weightKg;
    return [
      upsertRecord('visit', applyVisitEdit(visitCase.visit, edit)),
      ...(weightKg ? [upsertRecord('pet', { ...visitCase.pet, weightKg })] : []),
    ];
  },

  'visit.finish': (view, { id }, { createdAt }) => {
    const visit = view.get('visit', id);
    if (visit?.status !== 'open') return [];
    return [
      upsertRecord('visit', finishVisit(visit, createdAt)),
      ...changeVisitCharges(view, visit, { billable: true }),
      ...changeVisitBooking(view, visit, 'done'),
    ];
  },

  'visit.admit': (view, payload) => {
    const visitCase = findVisitCase(view, payload.id);
    if (visitCase?.visit.status !== 'open') return [];
    return [
      upsertRecord('visit', admitVisit(visitCase.visit, payload, visitCase.timeZone)),
      ...changeVisitBooking(view, visitCase.visit, 'done'),
    ];
  },

  'visit.changeRoom': (view, payload, { createdAt }) => {
    const visitCase = findVisitCase(view, payload.id);
    if (visitCase?.visit.status !== 'admitted') return [];

    const fromDate = toBusinessDate(new Date(createdAt), visitCase.timeZone);
    return [upsertRecord('visit', changeVisitRoom(visitCase.visit, payload, fromDate))];
  },

  'visit.discharge': (view, { id }, { createdAt }) => {
    const visitCase = findVisitCase(view, id);
    if (visitCase?.visit.status !== 'admitted') return [];

    const visit = dischargeVisit(visitCase.visit, createdAt);
    const nights = listInpatientNights(
      visit,
      toBusinessDate(new Date(createdAt), visitCase.timeZone),
      (roomId) => view.get('room', roomId)?.name ?? '',
    );
    const source = buildVisitChargeSource(visit, visitCase.pet.customerId, createdAt);
    return [
      upsertRecord('visit', visit),
      ...changeVisitCharges(view, visit, { billable: true }),
      ...buildRoomCharges(source, nights).map((charge) => upsertRecord('charge', charge)),
    ];
  },
} satisfies Partial<Reducers>;
