import { deriveId } from '../../src/domain/ids';
import type { PayloadOf } from '../../src/domain/mutations';
import { formatSaleNumber } from '../../src/domain/saleNumbers';
import { calculateSaleTotals } from '../../src/domain/sales/saleTotals';
import { Charge } from '../../src/models/Charge';
import { refundSale, voidSale } from '../../src/services/sales/saleCorrections';
import { getItem } from './demoCatalog';
import type { Demo, DemoBranch, DemoItem, DemoPet } from './demoTypes';
import type { Random } from './Random';

type SalePayload = PayloadOf<'sale.complete'>;
type SaleLine = SalePayload['lines'][number];

export const TAX_SETTINGS = { taxRate: 11, pricesIncludeTax: false, roundingIncrement: 100 };

const METHODS = [
  { method: 'cash', weight: 3 },
  { method: 'ewallet', weight: 3 },
  { method: 'debit', weight: 3 },
  { method: 'credit', weight: 1 },
] as const;
const BANKNOTE = 50_000;

function buildPayments(random: Random, total: number): SalePayload['payments'] {
  const roundUpToBanknote = (amount: number): number => Math.ceil(amount / BANKNOTE) * BANKNOTE;
  if (total > 200_000 && random.nextBoolean(0.08)) {
    return [
      { method: 'ewallet', amount: 100_000 },
      { method: 'cash', amount: roundUpToBanknote(total - 100_000) },
    ];
  }
  const { method } = random.pickWeighted(METHODS);
  if (method === 'cash') return [{ method, amount: roundUpToBanknote(total) }];
  return [{ method, amount: total, reference: String(random.nextInteger(100_000, 999_999)) }];
}

function buildLine(random: Random, item: DemoItem): SaleLine {
  const qty = item.price < 40_000 ? random.nextInteger(1, 6) : random.pickOne([1, 1, 1, 2]);
  const discount = random.nextBoolean(0.08)
    ? (qty * item.price * random.pickOne([10, 10, 15, 40])) / 100
    : 0;
  return { itemType: item.type, itemId: item.id, qty, price: item.price, discount };
}

async function completeSale(
  { simulation }: Demo,
  branch: DemoBranch,
  lines: SaleLine[],
  pet: DemoPet | null,
): Promise<string> {
  const { random } = simulation;
  const orderDiscount = lines.length > 2 && random.nextBoolean(0.15) ? 10_000 : 0;
  const { total } = calculateSaleTotals({ lines, orderDiscount, ...TAX_SETTINGS });
  const id = random.nextId();
  branch.saleCount += 1;

  await simulation.pushMutation(branch.cashier, 'sale.complete', {
    ...TAX_SETTINGS,
    id,
    branchId: branch.id,
    number: formatSaleNumber({
      branchCode: branch.code,
      devicePrefix: branch.cashier.device.prefix,
      counter: branch.saleCount,
    }),
    lines,
    orderDiscount,
    total,
    payments: buildPayments(random, total),
    shiftId: branch.shiftId,
    customerId: pet?.customerId,
    petId: pet?.id,
  });
  return id;
}

function scheduleReversal({ simulation, owner }: Demo, branch: DemoBranch, saleId: string): void {
  const { random } = simulation;
  if (random.nextBoolean(0.5)) {
    simulation.scheduleIn(5, async () => {
      await voidSale(simulation.getContext(owner), saleId, {
        id: random.nextId(),
        reason: 'Rang up the wrong item',
        shiftId: branch.shiftId,
      });
    });
    return;
  }
  simulation.scheduleIn(24 * 60, async () => {
    const lines = [{ lineId: deriveId('saleLine', saleId, '0'), qty: 1 }];
    await refundSale(simulation.getContext(owner), saleId, {
      id: random.nextId(),
      reason: 'Returned unopened',
      lines,
      restock: true,
      shiftId: branch.shiftId,
    });
  });
}

/** Returns false unless the line leaves a unit on the shelf, so that stock never turns negative. */
function takeFromShelf({ shelfQtys }: DemoBranch, { itemId, qty }: SaleLine): boolean {
  const remainingQty = (shelfQtys.get(itemId) ?? 0) - qty;
  if (remainingQty < 1) return false;
  shelfQtys.set(itemId, remainingQty);
  return true;
}

export async function sellProducts(demo: Demo, branch: DemoBranch): Promise<void> {
  const { random } = demo.simulation;
  const products = new Set(
    Array.from({ length: random.nextInteger(1, 4) }, () => random.pickWeighted(demo.items)),
  );
  const lines = [...products]
    .map((product) => buildLine(random, product))
    .filter((line) => takeFromShelf(branch, line));
  if (lines.length === 0) return;

  const saleId = await completeSale(
    demo,
    branch,
    lines,
    random.nextBoolean(0.4) ? random.pickOne(branch.pets) : null,
  );
  if (random.nextBoolean(0.015)) scheduleReversal(demo, branch, saleId);
}

/** Sells one of an item at the counter, without a booking. */
export async function sellItem(demo: Demo, branch: DemoBranch, name: string): Promise<void> {
  const { random } = demo.simulation;
  const { type, id, price, serviceCategory } = getItem(demo.items, name);
  const doctorId =
    serviceCategory === 'clinic' ? random.pickOne(branch.doctors).actor.staffId : undefined;
  const line = { itemType: type, itemId: id, qty: 1, price, discount: 0, doctorId };
  await completeSale(demo, branch, [line], random.pickOne(branch.pets));
}

/** Most of today's charges stay unbilled, so that the POS has some to import. */
export async function billCharges(
  demo: Demo,
  branch: DemoBranch,
  pet: DemoPet,
  source: { visitId: string } | { bookingId: string },
): Promise<void> {
  const { simulation } = demo;
  if (simulation.getDate() === simulation.today && simulation.random.nextBoolean(0.6)) return;

  const { transaction } = simulation.getContext(branch.cashier);
  const charges = await Charge.findAll({
    where: source,
    order: ['createdAt', 'businessDate', 'name'],
    raw: true,
    transaction,
  });
  const lines = charges.map(({ id, kind, refId, qty, price }) => ({
    itemType: kind,
    itemId: refId,
    qty,
    price,
    discount: 0,
    chargeId: id,
  }));
  await completeSale(demo, branch, lines, pet);
}
