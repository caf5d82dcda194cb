import { openShift } from '../cashFixtures';
import { createProduct } from '../catalogFixtures';
import { startVisit } from '../clinicFixtures';
import { completeSale } from '../saleFixtures';
import { expectSuccess } from '../testClient';
import type { RequestBuilders } from './requestTypes';
import { addDrawerExpense, addTreatment, generateId, type Scenario } from './scenario';

function addSale({ business, productId }: Scenario) {
  return completeSale(business, { lines: [{ itemId: productId, qty: 2 }] });
}

function buildStockRequest({ branchId, drugId }: Scenario, line: object, fields: object = {}) {
  return { body: { id: generateId(), branchId, lines: [{ itemId: drugId, ...line }], ...fields } };
}

/** The REST writes that move money or stock. */
export const postingRequests: RequestBuilders = {
  'POST /sales/{id}/void': async (scenario) => ({
    params: { id: (await addSale(scenario)).id },
    body: { reason: 'Rung up twice', shiftId: scenario.shiftId },
  }),
  async 'POST /sales/{id}/refunds'(scenario) {
    const { id, lines } = await addSale(scenario);
    const refund = {
      id: generateId(),
      reason: 'Returned',
      restock: true,
      shiftId: scenario.shiftId,
    };
    return { params: { id }, body: { ...refund, lines: [{ lineId: lines[0].id, qty: 1 }] } };
  },
  'POST /sales/{id}/review': ({ saleId }) => ({ params: { id: saleId } }),
  async 'POST /charges/{id}/write-off'(scenario) {
    const visitId = await startVisit(scenario, { serviceId: null });
    const id = await addTreatment(scenario, visitId);
    await expectSuccess(scenario.owner.push('visit.finish', { id: visitId }));
    return { params: { id }, body: { reason: 'Goodwill' } };
  },
  'POST /doctor-payouts': ({ branchId, doctor, shiftId }) => ({
    body: {
      id: generateId(),
      branchId,
      account: 'cash',
      amount: 40_000,
      doctorId: doctor.staffId,
      shiftId,
    },
  }),
  'POST /cash-entries/{id}/reversal': async (scenario) => ({
    params: { id: await addDrawerExpense(scenario) },
    body: { id: generateId(), reason: 'Entered twice', shiftId: scenario.shiftId },
  }),
  async 'POST /shifts/{id}/review'({ cashier, branchId }) {
    const id = await openShift(cashier, branchId);
    await expectSuccess(cashier.push('shift.close', { id, countedCash: 1 }));
    return { params: { id } };
  },
  'POST /stock-movements': ({ branchId, drugId }) => ({
    body: { id: generateId(), branchId, itemId: drugId, reason: 'receipt', qty: 5 },
  }),
  'POST /stock/deliveries': (scenario) =>
    buildStockRequest(scenario, { qty: 5, totalCost: 20_000 }, { payment: { account: 'bank' } }),
  'POST /stock/deliveries from a drawer': (scenario) =>
    buildStockRequest(
      scenario,
      { qty: 5, totalCost: 20_000 },
      { payment: { account: 'cash', shiftId: scenario.shiftId } },
    ),
  'POST /stock/counts': (scenario) => buildStockRequest(scenario, { countedQty: 8 }),
  'POST /stock/write-offs': (scenario) =>
    buildStockRequest(scenario, { qty: 1 }, { note: 'Expired' }),
  'POST /stock/transfers': (scenario) =>
    buildStockRequest(scenario, { qty: 1 }, { toBranchId: scenario.secondBranchId }),
  async 'POST /stock/revaluations'(scenario) {
    const openingStock = [{ branchId: scenario.branchId, qty: 3 }];
    const itemId = await createProduct(scenario.business, { openingStock });
    return buildStockRequest(scenario, { itemId, unitCost: 55_000 });
  },
};
