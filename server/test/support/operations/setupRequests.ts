import { randomUUID } from 'node:crypto';

import { DoctorSlot } from '../../../src/models/DoctorSlot';
import { addDoctorSlot, buildSlot, createRoom } from '../bookingFixtures';
import { createCompound, createProduct, createService } from '../catalogFixtures';
import { PNG } from '../images';
import { addBranch, addStaff } from '../testBusiness';
import { buildMutation, expectSuccess } from '../testClient';
import type { RequestBuilders } from './requestTypes';
import { generateId, getNextNumber, type Scenario } from './scenario';

function buildInviteBody({ branchId }: Scenario) {
  return { email: `${randomUUID()}@example.com`, role: 'cashier', branchIds: [branchId] };
}

async function buildInviteRequest(scenario: Scenario) {
  const { id } = await expectSuccess(scenario.owner.post('/invites', buildInviteBody(scenario)));
  return { params: { id } };
}

function buildCategoryBody() {
  return { name: `Category ${getNextNumber()}`, cashClass: 'operating_expense' };
}

function removeSlots({ doctor }: Scenario) {
  return DoctorSlot.destroy({ where: { staffId: doctor.staffId } });
}

async function addOnlySlot(scenario: Scenario) {
  await removeSlots(scenario);
  return addDoctorSlot(scenario.business, scenario.doctor.staffId);
}

/** A groomer may not register a customer, so the mutation goes to the Owner's list. */
async function buildRejectionRequest({ groomer }: Scenario) {
  const payload = { id: randomUUID(), name: 'Budi' };
  const mutation = buildMutation('customer.create', payload, { offlineCreated: true });
  await groomer.pushAll([mutation]);
  return { params: { id: mutation.id } };
}

export const setupRequests: RequestBuilders = {
  'PATCH /business': () => ({ body: { receiptText: 'Thank you' } }),
  'POST /branches': () => ({
    body: { name: 'Depok', code: `B${getNextNumber()}`, timeZone: 'Asia/Jakarta' },
  }),
  'PATCH /branches/{id}': async ({ business }) => ({
    params: { id: await addBranch(business, { name: 'Depok', code: `B${getNextNumber()}` }) },
    body: { address: 'Jalan Margonda 1' },
  }),
  'PATCH /staff/{id}': async ({ business, branchId }) => ({
    params: { id: (await addStaff(business, 'cashier')).staffId },
    body: { role: 'groomer', branchIds: [branchId] },
  }),
  'PATCH /staff/{id}/fees': async ({ business, doctor }) => ({
    params: { id: doctor.staffId },
    body: { serviceIds: [await createService(business)], rule: { feeType: 'percent', value: 20 } },
  }),
  'POST /invites': (scenario) => ({ body: buildInviteBody(scenario) }),
  'POST /invites/{id}/resend': buildInviteRequest,
  'POST /invites/{id}/revoke': buildInviteRequest,
  'POST /cash-categories': () => ({ body: buildCategoryBody() }),
  async 'PATCH /cash-categories/{id}'({ owner }) {
    const { id } = await expectSuccess(owner.post('/cash-categories', buildCategoryBody()));
    return { params: { id }, body: { archived: true } };
  },
  'POST /rooms': ({ branchId }) => ({
    body: { branchId, name: 'Suite 2', capacity: 2, dailyRate: 150_000 },
  }),
  'PATCH /rooms/{id}': async ({ business }) => ({
    params: { id: await createRoom(business) },
    body: { dailyRate: 175_000 },
  }),
  async 'POST /doctor-slots'(scenario) {
    await removeSlots(scenario);
    return { body: { staffId: scenario.doctor.staffId, slots: [buildSlot(scenario.business)] } };
  },
  'PUT /doctor-slots/{id}': async (scenario) => ({
    params: { id: await addOnlySlot(scenario) },
    body: buildSlot(scenario.business, { weekday: 2 }),
  }),
  'DELETE /doctor-slots/{id}': async (scenario) => ({
    params: { id: await addOnlySlot(scenario) },
  }),
  'POST /items product': ({ branchId }) => ({
    body: {
      type: 'product',
      name: 'Ball',
      price: 15_000,
      cost: 5_000,
      minimumStock: [{ branchId, minQty: 2 }],
      openingStock: [{ branchId, qty: 4 }],
    },
  }),
  'POST /items service': () => ({ body: { type: 'service', name: 'Nail trim', price: 30_000 } }),
  'POST /items package': ({ serviceId }) => ({
    body: { type: 'package', name: 'Care', price: 1, components: [{ itemId: serviceId, qty: 2 }] },
  }),
  'PATCH /items/{id} product': async ({ business, branchId }) => ({
    params: { id: await createProduct(business) },
    body: { price: 120_000, minimumStock: [{ branchId, minQty: 2 }] },
  }),
  'PATCH /items/{id} compound': async ({ business, drugId }) => ({
    params: { id: await createCompound(business, [{ itemId: drugId, qty: 1 }]) },
    body: { components: [{ itemId: drugId, qty: 2 }] },
  }),
  'PATCH /items/{id} service': async ({ business }) => ({
    params: { id: await createService(business) },
    body: { price: 250_000 },
  }),
  'POST /imports/items': ({ branchId }) => ({
    query: { branch: branchId },
    body: Buffer.from(`name,sku,price,cost,qty\nLeash,L${getNextNumber()},45000,20000,3`),
  }),
  'POST /imports/customers': () => ({
    body: Buffer.from(
      'name,phone,email,pet name,species\nRina,0811 222 333,r@example.com,Milo,Cat',
    ),
  }),
  'PUT /photos/{id}': () => ({ params: { id: generateId() }, body: PNG }),
  'POST /devices': () => ({ body: { name: 'Front desk' } }),
  'POST /sync': ({ owner }) => ({ body: { deviceId: owner.deviceId, mutations: [] } }),
  'POST /rejected-mutations/{id}/record': buildRejectionRequest,
  'POST /rejected-mutations/{id}/dismiss': buildRejectionRequest,
};
