import { createRoom } from '../bookingFixtures';
import { openShift } from '../cashFixtures';
import {
  admitPet,
  buildNotePayload,
  buildPrescriptionPayload,
  buildTreatmentPayload,
  openWalkIn,
  startVisit,
} from '../clinicFixtures';
import { addPet } from '../customerFixtures';
import { buildSalePayload } from '../saleFixtures';
import { addGroom, addTreatment, buildGroomPayload, generateId, type Scenario } from './scenario';

/** A pet can be admitted only once at a time. */
async function addPatient(scenario: Scenario) {
  const petId = await addPet(scenario.business, { customerId: scenario.customerId });
  return { ...scenario, petId };
}

async function addInpatient(scenario: Scenario) {
  return admitPet(await addPatient(scenario), scenario.roomId);
}

function buildSale({ business, productId }: Scenario, line: object = {}, fields: object = {}) {
  const lines = [{ itemId: productId, ...line }];
  return buildSalePayload(business, { id: generateId(), lines, ...fields });
}

function buildCashEntry({ branchId }: Scenario, fields: object) {
  return { id: generateId(), branchId, account: 'cash', amount: 25_000, ...fields };
}

function buildTreatment({ serviceId, doctor }: Scenario, visitId: string) {
  return buildTreatmentPayload(visitId, serviceId, { id: generateId(), doctorId: doctor.staffId });
}

export const mutationPayloads: Record<string, (scenario: Scenario) => object | Promise<object>> = {
  'sale.complete': (scenario) => {
    const { serviceId, doctor, customerId, petId, shiftId } = scenario;
    const line = { itemId: serviceId, doctorId: doctor.staffId };
    return buildSale(scenario, line, { customerId, petId, shiftId });
  },
  'sale.complete of a charge': async (scenario) => {
    const chargeId = await addTreatment(scenario, scenario.visitId);
    return buildSale(scenario, { itemId: scenario.serviceId, chargeId });
  },
  'sale.complete with a discount': (scenario) => buildSale(scenario, { discount: 10_000 }),
  'sale.complete at another price': (scenario) => buildSale(scenario, { price: 90_000 }),
  'shift.open': ({ branchId }) => ({ id: generateId(), branchId, openingCash: 500_000 }),
  'shift.close': async ({ cashier, branchId }) => ({
    id: await openShift(cashier, branchId),
    countedCash: 500_000,
  }),
  'cashEntry.create': (scenario) =>
    buildCashEntry(scenario, { categoryId: scenario.categoryId, shiftId: scenario.shiftId }),
  'cashEntry.create from the bank': (scenario) =>
    buildCashEntry(scenario, { categoryId: scenario.categoryId, account: 'bank' }),
  'cashEntry.transfer': (scenario) =>
    buildCashEntry(scenario, { toAccount: 'bank', shiftId: scenario.shiftId }),
  'cashEntry.addOpeningBalance': (scenario) => buildCashEntry(scenario, {}),
  'customer.create': () => ({ id: generateId(), name: 'Budi' }),
  'customer.update': ({ customerId }) => ({ id: customerId, notes: 'Prefers mornings' }),
  'pet.create': ({ customerId }) => ({ id: generateId(), customerId, name: 'Milo' }),
  'pet.update': ({ petId, customerId }) => ({ id: petId, customerId, breed: 'Beagle' }),
  'booking.create': buildGroomPayload,
  'booking.create of a stay': (scenario) => ({
    ...buildGroomPayload(scenario),
    type: 'hotel',
    serviceId: null,
    staffId: null,
    roomId: scenario.roomId,
  }),
  'booking.update': async (scenario) => ({
    id: await addGroom(scenario),
    serviceId: scenario.groomServiceId,
    staffId: scenario.groomer.staffId,
    note: 'Short cut',
  }),
  'booking.setStatus': async (scenario) => ({ id: await addGroom(scenario), status: 'cancelled' }),
  'visit.open': ({ branchId, petId, doctor, serviceId }) => ({
    id: generateId(),
    branchId,
    petId,
    doctorId: doctor.staffId,
    serviceId,
  }),
  'visit.dismiss': async (scenario) => ({ id: await openWalkIn(scenario) }),
  'visit.start': async (scenario) => ({
    id: await openWalkIn(scenario),
    doctorId: scenario.doctor.staffId,
  }),
  'visit.update': ({ visitId }) => ({
    id: visitId,
    texts: { diagnosis: { base: '', text: 'Otitis' } },
    vitals: { weightKg: 12.5 },
  }),
  'visit.finish': async (scenario) => ({ id: await startVisit(scenario) }),
  'visit.admit': async (scenario) => ({
    id: await startVisit(await addPatient(scenario)),
    roomId: scenario.roomId,
    dailyRate: 150_000,
    admittedAt: '2026-03-16T02:00:00Z',
  }),
  'visit.changeRoom': async (scenario) => ({
    id: await addInpatient(scenario),
    roomId: await createRoom(scenario.business),
    dailyRate: 150_000,
  }),
  'visit.discharge': async (scenario) => ({ id: await addInpatient(scenario) }),
  'charge.add': (scenario) => buildTreatment(scenario, scenario.visitId),
  'charge.add to an inpatient': async (scenario) =>
    buildTreatment(scenario, await addInpatient(scenario)),
  'charge.remove': async (scenario) => ({ id: await addTreatment(scenario, scenario.visitId) }),
  'prescription.add': ({ visitId, drugId }) =>
    buildPrescriptionPayload(visitId, drugId, { id: generateId() }),
  'note.add': ({ petId }) => buildNotePayload(petId, { id: generateId() }),
  'note.add to a visit': ({ petId, visitId }) =>
    buildNotePayload(petId, { id: generateId(), visitId }),
  'attachment.add': ({ petId, visitId, photoId }) => ({
    id: generateId(),
    petId,
    visitId,
    photoUrl: `/photos/${photoId}`,
    caption: 'Left ear',
  }),
};
