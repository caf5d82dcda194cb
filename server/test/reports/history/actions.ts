import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { getServiceChargeId } from '../../../src/domain/charges/chargeBuilders';
import { addCashEntry, openShift } from '../../support/cashFixtures';
import { receiveStock } from '../../support/catalogFixtures';
import { createFinishedVisit } from '../../support/clinicFixtures';
import { completeSale, refundSale, voidSale } from '../../support/saleFixtures';
import { expectSuccess } from '../../support/testClient';
import {
  advanceClock,
  DOCTOR_FEE,
  ROUNDING_INCREMENT,
  SERVICE_PRICE,
  type SimulatedBranch,
  type Simulation,
} from './simulation';

// Each action calls the API, and posts what it should do to the reports to the model.

const inputArbitrary = fc.record({
  delayHours: fc.integer({ min: 1, max: 40 }),
  branchIndex: fc.nat(1),
  productIndex: fc.nat(2),
  qty: fc.integer({ min: 1, max: 5 }),
  amount: fc.integer({ min: 1, max: 99_999 }),
  method: fc.constantFrom('cash', 'debit', 'credit', 'ewallet'),
  isVariant: fc.boolean(),
});

type Input = (typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never) & {
  branch: SimulatedBranch;
  itemId: string;
  stock: { qty: number; value: number };
};

function issueStock(stock: Input['stock'], qty: number) {
  const cost = Math.round((stock.value * qty) / stock.qty);
  addStock(stock, -qty, -cost);
  return cost;
}

function addStock(stock: Input['stock'], qty: number, value: number) {
  stock.qty += qty;
  stock.value += value;
}

function calculateTotal(netSales: number) {
  const tax = (netSales * 11) / 100;
  const total = Math.round((netSales + tax) / ROUNDING_INCREMENT) * ROUNDING_INCREMENT;
  return { tax, total, rounding: total - netSales - tax };
}

/** The variant also has a customer, a discount, a consultation and a split payment. */
async function sell(simulation: Simulation, input: Input) {
  const { branch, itemId, stock, qty, method, isVariant } = input;
  const { price } = simulation.products[input.productIndex];
  const discount = isVariant ? qty * 700 : 0;
  const grossSales = qty * price + (isVariant ? SERVICE_PRICE : 0);
  const netSales = grossSales - discount;
  const { tax, total, rounding } = calculateTotal(netSales);
  const debitAmount = isVariant ? 5_000 : 0;
  const change = method === 'cash' ? 1_500 : 0;

  const consultation = { itemId: simulation.serviceId, doctorId: simulation.doctor.staffId };
  const payments = [{ method, amount: total - debitAmount + change }];
  const sale = await completeSale(
    simulation.business,
    {
      branchId: branch.id,
      shiftId: branch.shift?.id,
      customerId: isVariant ? simulation.customerId : undefined,
      lines: [{ itemId, qty, discount }, ...(isVariant ? [consultation] : [])],
      payments: isVariant ? [...payments, { method: 'debit', amount: debitAmount }] : payments,
      total,
    },
    branch.cashier,
  );

  const cost = issueStock(stock, qty);
  const fee = isVariant ? DOCTOR_FEE : 0;
  if (branch.shift && method === 'cash') branch.shift.expectedCash += total - debitAmount;
  const figures = simulation.post(branch, {
    grossSales,
    discounts: discount,
    tax,
    rounding,
    costOfGoods: cost,
    transactionCount: 1,
    cashInflow: total,
    accruedFees: fee,
    clientPaidFees: fee,
  });
  simulation.reversibleSales.push({ ...input, sale, netSales, cost, fee, figures });
}

function postReturn(simulation: Simulation, branch: SimulatedBranch, netSales: number) {
  const { tax, total, rounding } = calculateTotal(netSales);
  simulation.post(branch, {
    returns: netSales,
    tax: -tax,
    rounding: -rounding,
    cashOutflow: total,
  });
}

async function voidOldestSale(simulation: Simulation) {
  if (simulation.reversibleSales.length === 0) return;
  const { sale, branch, stock, qty, netSales, cost, fee, figures } =
    simulation.reversibleSales.shift();
  await voidSale(simulation.business, sale.id);

  addStock(stock, qty, cost);
  postReturn(simulation, branch, netSales);
  simulation.post(branch, { costOfGoods: -cost, transactionCount: -1, reversedFees: fee });
  Object.assign(figures, { clientPaidFees: 0, sinceReversedFees: fee });
}

/** Refunds one unit of the latest sale. The variant restocks it. */
async function refundUnit(simulation: Simulation, { isVariant: restock }: Input) {
  if (simulation.reversibleSales.length === 0) return;
  const { sale, branch, stock, qty, cost } = simulation.reversibleSales.pop();
  const [line] = sale.lines;
  await refundSale(simulation.business, sale.id, [{ lineId: line.id, qty: 1 }], { restock });

  postReturn(simulation, branch, line.price - line.discount / qty);
  if (!restock) return;
  const unitCost = Math.round(cost / qty);
  addStock(stock, 1, unitCost);
  simulation.post(branch, { costOfGoods: -unitCost });
}

async function finishVisit(simulation: Simulation, { branch }: Input) {
  const visitId = await createFinishedVisit(simulation, { branchId: branch.id });
  const figures = simulation.post(branch, { accruedFees: DOCTOR_FEE, awaitingFees: DOCTOR_FEE });
  simulation.unpaidCharges.push({ id: getServiceChargeId(visitId), branch, figures });
}

async function writeOffCharge(simulation: Simulation) {
  if (simulation.unpaidCharges.length === 0) return;
  const { id, branch, figures } = simulation.unpaidCharges.shift();
  await expectSuccess(simulation.owner.post(`/charges/${id}/write-off`, { reason: 'Goodwill' }));
  simulation.post(branch, { reversedFees: DOCTOR_FEE });
  Object.assign(figures, { awaitingFees: 0, sinceReversedFees: DOCTOR_FEE });
}

async function payDoctor({ owner, doctor, post }: Simulation, { branch, amount }: Input) {
  const payout = { id: randomUUID(), branchId: branch.id, account: 'bank', amount };
  await expectSuccess(owner.post('/doctor-payouts', { ...payout, doctorId: doctor.staffId }));
  post(branch, { paidFees: amount, cashOutflow: amount });
}

/** An expense from the drawer. The variant is other income. */
async function recordCashEntry(
  { business, post }: Simulation,
  { branch, amount, isVariant }: Input,
) {
  const entry = { branchId: branch.id, shiftId: branch.shift?.id, amount };
  await addCashEntry(business, entry, isVariant ? 'Other income' : 'Supplies');
  if (branch.shift) branch.shift.expectedCash += isVariant ? amount : -amount;
  if (isVariant) post(branch, { otherIncome: amount, cashInflow: amount });
  else post(branch, { operatingExpenses: amount, cashOutflow: amount });
}

async function depositCash({ owner }: Simulation, { branch, amount }: Input) {
  const deposit = { branchId: branch.id, account: 'cash', toAccount: 'bank', amount };
  await expectSuccess(owner.push('cashEntry.transfer', { id: randomUUID(), ...deposit }));
}

async function openOrCloseShift({ post }: Simulation, { branch, amount }: Input) {
  if (!branch.shift) {
    branch.shift = { id: await openShift(branch.cashier, branch.id, 9e6), expectedCash: 9e6 };
    return;
  }
  const drawerDifference = amount - 50_000;
  const countedCash = branch.shift.expectedCash + drawerDifference;
  await expectSuccess(branch.cashier.push('shift.close', { id: branch.shift.id, countedCash }));
  branch.shift = null;
  post(branch, { drawerDifference });
}

function postDocument({ owner }: Simulation, path: string, input: Input, fields: object) {
  const { branch, itemId, qty } = input;
  const document = {
    id: randomUUID(),
    branchId: branch.id,
    note: 'Test',
    lines: [{ itemId, qty }],
  };
  return expectSuccess(owner.post(`/stock/${path}`, { ...document, ...fields }));
}

async function receive(
  { business, post }: Simulation,
  { branch, itemId, stock, qty, amount }: Input,
) {
  await receiveStock(business, { itemId, branchId: branch.id, qty, totalCost: amount });
  addStock(stock, qty, amount);
  post(branch, { receivedValue: amount });
}

async function writeOffStock(simulation: Simulation, input: Input) {
  await postDocument(simulation, 'write-offs', input, {});
  simulation.post(input.branch, { writeOffValue: issueStock(input.stock, input.qty) });
}

async function countShortStock(simulation: Simulation, input: Input) {
  const { branch, itemId, stock, qty } = input;
  await postDocument(simulation, 'counts', input, {
    lines: [{ itemId, countedQty: stock.qty - qty }],
  });
  simulation.post(branch, { countValue: -issueStock(stock, qty) });
}

async function transferStock(simulation: Simulation, input: Input) {
  const destination = simulation.branches[1 - input.branchIndex];
  await postDocument(simulation, 'transfers', input, { toBranchId: destination.id });
  const value = issueStock(input.stock, input.qty);
  addStock(destination.stocks[input.productIndex], input.qty, value);
  simulation.post(input.branch, { transferValue: -value });
  simulation.post(destination, { transferValue: value });
}

async function revalueStock(simulation: Simulation, input: Input) {
  const { branch, itemId, stock, amount: unitCost } = input;
  await postDocument(simulation, 'revaluations', input, { lines: [{ itemId, unitCost }] });
  const revaluationValue = stock.qty * unitCost - stock.value;
  addStock(stock, 0, revaluationValue);
  simulation.post(branch, { revaluationValue });
}

const OTHER_ACTIONS = [
  voidOldestSale,
  refundUnit,
  finishVisit,
  writeOffCharge,
  payDoctor,
  recordCashEntry,
  depositCash,
  receive,
  writeOffStock,
  countShortStock,
  transferStock,
  revalueStock,
];

const actionArbitrary = fc.oneof(
  { arbitrary: fc.constant(sell), weight: 3 },
  { arbitrary: fc.constant(openOrCloseShift), weight: 1 },
  { arbitrary: fc.constantFrom(...OTHER_ACTIONS), weight: 6 },
);

/** About ten weeks. */
export const historyArbitrary = fc.noBias(
  fc.array(fc.tuple(actionArbitrary, inputArbitrary), { minLength: 80, maxLength: 80 }),
);

export async function postHistory(simulation: Simulation, history) {
  for (const [action, input] of history) {
    advanceClock(input.delayHours);
    const branch = simulation.branches[input.branchIndex];
    const { itemId } = simulation.products[input.productIndex];
    await action(simulation, {
      ...input,
      branch,
      itemId,
      stock: branch.stocks[input.productIndex],
    });
  }
}
