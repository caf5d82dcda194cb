import { randomUUID } from 'node:crypto';

import { addDaysToDate } from '../../../src/domain/dates';
import { StockMovement } from '../../../src/models/StockMovement';
import { addBooking, createRoom } from '../bookingFixtures';
import { findCategoryId, openShift } from '../cashFixtures';
import { createDrug, createProduct, createService, receiveStock } from '../catalogFixtures';
import { buildTreatmentPayload, setDoctorFee, startVisit } from '../clinicFixtures';
import { addCustomer, addPet } from '../customerFixtures';
import { PNG } from '../images';
import { completeSale } from '../saleFixtures';
import { addBranch, addStaff, createTestBusiness } from '../testBusiness';
import { expectSuccess } from '../testClient';

const generatedIds = new Set<string>();
let sequenceNumber = 0;

/** Returns the id of a record that the request itself creates. */
export function generateId() {
  const id = randomUUID();
  generatedIds.add(id);
  return id;
}

export function isGeneratedId(id: string) {
  return generatedIds.has(id);
}

/** For names, codes and dates that must not repeat. */
export function getNextNumber() {
  sequenceNumber += 1;
  return sequenceNumber;
}

async function createMasterData() {
  const business = await createTestBusiness();
  const customerId = await addCustomer(business, { phone: '0812 555 0100' });
  return {
    business,
    branchId: business.branchId,
    secondBranchId: await addBranch(business),
    owner: business.owner,
    cashier: await addStaff(business, 'cashier'),
    doctor: await addStaff(business, 'doctor'),
    groomer: await addStaff(business, 'groomer'),
    inventory: await addStaff(business, 'inventory'),
    customerId,
    petId: await addPet(business, { customerId }),
    productId: await createProduct(business, { cost: 61_237 }),
    drugId: await createDrug(business),
    serviceId: await createService(business),
    groomServiceId: await createService(business, { name: 'Full groom', serviceCategory: 'groom' }),
    roomId: await createRoom(business, { capacity: 999 }),
    categoryId: await findCategoryId(business, 'Supplies'),
  };
}

type MasterData = Awaited<ReturnType<typeof createMasterData>>;

/** A groom by the scenario's groomer, on a day of its own. */
export function buildGroomPayload({ branchId, petId, groomServiceId, groomer }: MasterData) {
  const date = addDaysToDate('2026-03-16', getNextNumber());
  return {
    id: generateId(),
    branchId,
    type: 'groom',
    petId,
    serviceId: groomServiceId,
    staffId: groomer.staffId,
    roomId: null,
    start: `${date}T10:00`,
    end: `${date}T10:30`,
    note: '',
  };
}

export function addGroom(data: MasterData) {
  return addBooking(data.owner, { ...buildGroomPayload(data), id: randomUUID() });
}

export async function addTreatment({ owner, serviceId, doctor }: MasterData, visitId: string) {
  const payload = buildTreatmentPayload(visitId, serviceId, { doctorId: doctor.staffId });
  await expectSuccess(owner.push('charge.add', payload));
  return payload.id;
}

export async function addDrawerExpense({ cashier, branchId, categoryId }: MasterData) {
  const payload = { id: randomUUID(), branchId, account: 'cash', amount: 25_000, categoryId };
  await expectSuccess(cashier.push('cashEntry.create', payload));
  return payload.id;
}

export async function addPhoto({ owner }: MasterData) {
  const id = randomUUID();
  await expectSuccess(owner.request('put', `/photos/${id}`).send(PNG));
  return id;
}

/**
 * A business with two branches. The first has one staff member of each role and one record of
 * each kind. The product costs 61,237, and the doctor earns 43,219 for the service.
 */
export async function createScenario() {
  const data = await createMasterData();
  const { business, cashier, customerId, productId } = data;
  await setDoctorFee(business, data.doctor, data.serviceId, { feeType: 'fixed', value: 43_219 });
  await receiveStock(business, { itemId: productId, qty: 10 });
  const shiftId = await openShift(cashier, data.branchId);
  const saleFields = { lines: [{ itemId: productId }], customerId, shiftId };
  const visitId = await startVisit(data);
  return {
    ...data,
    shiftId,
    visitId,
    saleId: (await completeSale(business, saleFields, cashier)).id,
    movementId: (await StockMovement.findOne({ where: { itemId: productId } })).id,
    chargeId: await addTreatment(data, visitId),
    bookingId: await addGroom(data),
    cashEntryId: await addDrawerExpense(data),
    photoId: await addPhoto(data),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
