import { buildItemCharge } from '@domain/charges/chargeBuilders';
import { buildPrescription } from '@domain/clinic/prescriptions';
import { buildVisitChargeSource } from '@domain/clinic/visitOpening';
import { hasVisitEnded } from '@domain/clinic/visitStatus';
import { toBusinessDate } from '@domain/dates';
import type { PayloadOf } from '@domain/mutations';

import { removeRecord, upsertRecord, type Reducer, type Reducers } from './reducer';
import { findVisitCase } from './visitCase';

const addCharge: Reducer<PayloadOf<'charge.add'>> = (view, payload, { createdAt }) => {
  const { id, qty, price, doctorId } = payload;
  const visitCase = findVisitCase(view, payload.visitId);
  const item = view.get('item', payload.itemId);
  if (!visitCase || !item || view.get('charge', id)) return [];

  const source = buildVisitChargeSource(visitCase.visit, visitCase.pet.customerId, createdAt);
  const businessDate = toBusinessDate(new Date(createdAt), visitCase.timeZone);
  const charge = buildItemCharge(source, item, { id, businessDate, qty, price, doctorId });
  return [upsertRecord('charge', charge)];
};

export const recordEntryReducers = {
  'charge.add': addCharge,

  'charge.remove': (view, { id }) => {
    const charge = view.get('charge', id);
    if (!charge || charge.billable) return [];
    return [
      upsertRecord('charge', { ...charge, reversal: 'cancelled' }),
      removeRecord('prescription', id),
    ];
  },

  'prescription.add': (view, payload, context) => {
    const visit = view.get('visit', payload.visitId);
    const item = view.get('item', payload.itemId);
    const chargeChanges = addCharge(view, { ...payload, doctorId: null }, context);
    if (!visit || !item || chargeChanges.length === 0 || hasVisitEnded(visit)) return chargeChanges;

    const fields = { petId: visit.petId, createdAt: context.createdAt };
    return [
      ...chargeChanges,
      upsertRecord('prescription', buildPrescription(payload, item, fields)),
    ];
  },

  'note.add': (view, payload, { createdAt, staffId }) => {
    if (view.get('visitNote', payload.id)) return [];
    return [upsertRecord('visitNote', { ...payload, field: null, authorId: staffId, createdAt })];
  },

  'attachment.add': (view, payload, { createdAt, staffId }) => {
    if (view.get('attachment', payload.id)) return [];
    return [upsertRecord('attachment', { ...payload, authorId: staffId, createdAt })];
  },
} satisfies Partial<Reducers>;
