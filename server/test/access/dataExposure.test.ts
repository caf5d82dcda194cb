import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';

import { addBooking, createRoom } from '../support/bookingFixtures';
import { addCashEntry, openShift } from '../support/cashFixtures';
import { receiveStock } from '../support/catalogFixtures';
import { startVisit } from '../support/clinicFixtures';
import { buildRequest, OPERATIONS, replaceField, sendRequest } from '../support/operations';
import { getRequestSchemas } from '../support/operations/openApi';
import { addTreatment, buildGroomPayload, createScenario } from '../support/operations/scenario';
import { completeSale } from '../support/saleFixtures';
import { addBranch, addStaff } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

// Each pattern matches values and field names that only one kind of restricted data has.
const PATTERNS = {
  // The unit cost, the value received, the value left and the gross profit on one unit.
  costs: /\b(61237|612370|551133|38763)\b|"(cost|costOfGoods|grossProfit)":|cost_of_goods/,
  fees: /\b43219\b|"fee(Type|Value)":/,
  // Its name, code, sale numbers and texts, and its one amount.
  otherBranch: /Faraway|\b777001\b/i,
};

let scenario;
let otherBranchId: string;

async function addOtherBranchRecords() {
  const { business, owner, productId, drugId } = scenario;
  const branchId = await addBranch(business, { name: 'Faraway', code: 'FARAWAY' });
  const staffId = (await addStaff(business, 'groomer', { branchIds: [branchId] })).staffId;
  const branchBusiness = { ...business, branchId };
  await receiveStock(branchBusiness, { itemId: drugId, qty: 1, totalCost: 777_001 });
  await createRoom(branchBusiness, { name: 'Faraway suite' });
  await addCashEntry(branchBusiness, { amount: 777_001 });
  await addBooking(owner, { ...buildGroomPayload(scenario), branchId, staffId, note: 'Faraway' });
  await completeSale(branchBusiness, {
    number: 'FARAWAY-1',
    taxRate: 0,
    lines: [{ itemId: productId, price: 777_001 }],
    customerId: scenario.customerId,
    shiftId: await openShift(owner, branchId, 777_001),
  });
  const visitId = await startVisit({ ...scenario, business: branchBusiness });
  await addTreatment(scenario, visitId);
  const note = { id: randomUUID(), petId: scenario.petId, visitId, kind: 'note' };
  await expectSuccess(owner.push('note.add', { ...note, date: '2026-03-16', text: 'Faraway' }));
  return branchId;
}

beforeAll(async () => {
  scenario = await createScenario();
  otherBranchId = await addOtherBranchRecords();
});

/** Returns `request`, and a copy for all branches and for each breakdown or check. */
function listQueryVariants(operation: string, request) {
  const { query } = getRequestSchemas(operation);
  const widestRequest = query.branch?.anyOf
    ? replaceField(request, ['query', 'branch'], 'all')
    : request;
  const variants = ['groupBy', 'figure', 'report', 'check'].flatMap((name) =>
    (query[name]?.enum ?? []).map((value) => replaceField(widestRequest, ['query', name], value)),
  );
  return [replaceField(widestRequest, ['query', 'cursor'], undefined), ...variants];
}

function decodeBody({ type, body }) {
  const files = type === 'application/zip' ? Object.values(unzipSync(body)) : [body];
  return files.map((bytes) => Buffer.from(bytes).toString()).join('\n');
}

/** Sends every read, sync and export, and returns the operations that revealed each kind of data. */
async function findExposures(client) {
  const patterns = { ...PATTERNS, otherBranchId: new RegExp(otherBranchId) };
  const exposures = {};
  for (const operation of OPERATIONS.filter((name) => name.startsWith('GET'))) {
    for (const request of listQueryVariants(operation, await buildRequest(operation, scenario))) {
      const text = decodeBody(await sendRequest(operation, client, request).responseType('blob'));
      for (const [kind, pattern] of Object.entries(patterns)) {
        if (pattern.test(text)) exposures[kind] = new Set(exposures[kind]).add(operation);
      }
    }
  }
  return exposures;
}

it('gives the Owner every kind of data, so each pattern can match', async () => {
  const exposures = await findExposures(scenario.owner);

  expect(Object.keys(exposures).sort()).toEqual(['costs', 'fees', 'otherBranch', 'otherBranchId']);
});

it.each(['doctor', 'groomer'])('gives a %s no cost, fee or other branch', async (role) => {
  expect(await findExposures(scenario[role])).toEqual({});
});

it('gives a cashier with every switch on no cost, fee or other branch', async () => {
  const permissionOverrides = { viewSalesReports: true, exportMarketing: true };
  const cashier = await addStaff(scenario.business, 'cashier', { permissionOverrides });

  expect(await findExposures(cashier)).toEqual({});
});

it('gives inventory staff costs, but no fee or other branch', async () => {
  expect(await findExposures(scenario.inventory)).toEqual({ costs: expect.any(Set) });
});
