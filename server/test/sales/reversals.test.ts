import { Payment } from '../../src/models/Payment';
import { Sale } from '../../src/models/Sale';
import { SaleLine } from '../../src/models/SaleLine';
import { openShift } from '../support/cashFixtures';
import { createCompound, createDrug, getStock, receiveStock } from '../support/catalogFixtures';
import {
  buildRefundBody,
  completeSale,
  createTestShop,
  getSaleRow,
  refundSale,
  voidSale,
} from '../support/saleFixtures';
import { addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

/** Sells 2 of a stock of 5 for 222,000. */
async function createSoldPair(saleFields = {}) {
  const { business, itemId } = await createTestShop();
  const sale = await completeSale(business, { lines: [{ itemId, qty: 2 }], ...saleFields });
  const refundOne = [{ lineId: sale.lines[0].id, qty: 1 }];
  return { business, owner: business.owner, itemId, sale, refundOne };
}

describe('a void', () => {
  it('writes a signed copy of the sale', async () => {
    const { business, sale } = await createSoldPair();

    const reversal = await voidSale(business, sale.id);

    expect(await getSaleRow(reversal.id)).toMatchObject({
      kind: 'void',
      number: `${sale.number}-V`,
      reason: 'Rung up by mistake',
      grossSales: 0,
      returns: 200_000,
      netSales: -200_000,
      tax: -22_000,
      total: -222_000,
      costOfGoods: -120_000,
    });
    expect(await getSaleRow(sale.id)).toMatchObject({ status: 'voided', total: 222_000 });
  });

  it('applies once when it is repeated', async () => {
    const { business, itemId, sale } = await createSoldPair();

    await Promise.all([voidSale(business, sale.id), voidSale(business, sale.id)]);

    expect(await SaleLine.sum('qty', { where: { itemId } })).toBe(0);
    expect(await getStock(business, itemId)).toEqual({ qty: 5, value: 300_000 });
  });

  it('counts on its own day, and leaves the month of the sale as it was', async () => {
    const { business, sale } = await createSoldPair();
    setTime('2026-04-02T03:00:00Z');

    await voidSale(business, sale.id);

    expect(
      await Sale.findAll({ where: { businessId: business.id }, order: ['businessDate'] }),
    ).toMatchObject([
      { businessDate: '2026-03-16', netSales: 200_000 },
      { businessDate: '2026-04-02', netSales: -200_000 },
    ]);
  });

  it('pays back each method without the change', async () => {
    const { business, sale } = await createSoldPair({
      payments: [
        { method: 'ewallet', amount: 100_000 },
        { method: 'cash', amount: 150_000 },
      ],
    });

    const reversal = await voidSale(business, sale.id);

    expect(reversal.payments).toMatchObject([
      { method: 'ewallet', amount: -100_000 },
      { method: 'cash', amount: -122_000, change: 0 },
    ]);
  });

  it('takes its cash from the shift that the Owner picks', async () => {
    const { business, owner, sale } = await createSoldPair();
    const shiftId = await openShift(owner, business.branchId);

    await voidSale(business, sale.id, { shiftId });

    expect(await Payment.sum('netAmount', { where: { shiftId } })).toBe(-222_000);
  });

  it('restores stock at the cost that it left with', async () => {
    const { business, itemId, sale } = await createSoldPair();
    await receiveStock(business, { itemId, qty: 1, totalCost: 100_000 });

    await voidSale(business, sale.id);

    expect(await getStock(business, itemId)).toEqual({ qty: 6, value: 400_000 });
  });

  it("restores a compound's stored ingredients, not its current recipe", async () => {
    const business = await createTestBusiness();
    const drugId = await createDrug(business);
    await receiveStock(business, { itemId: drugId, qty: 10 });
    const itemId = await createCompound(business, [{ itemId: drugId, qty: 1.5 }]);
    const sale = await completeSale(business, { lines: [{ itemId, qty: 2 }] });
    await expectSuccess(
      business.owner.patch(`/items/${itemId}`, { components: [{ itemId: drugId, qty: 4 }] }),
    );

    await voidSale(business, sale.id);

    expect(await getStock(business, drugId)).toEqual({ qty: 10, value: 40_000 });
  });

  it('is refused after a refund', async () => {
    const { business, owner, sale, refundOne } = await createSoldPair();
    await refundSale(business, sale.id, refundOne);

    const response = await owner.post(`/sales/${sale.id}/void`, { reason: 'Mistake' });

    expect(response).toMatchObject({ status: 409, body: { code: 'sale_has_refund' } });
  });

  it('is refused for a reversal', async () => {
    const { business, owner, sale } = await createSoldPair();
    const reversal = await voidSale(business, sale.id);

    const response = await owner.post(`/sales/${reversal.id}/void`, { reason: 'Mistake' });

    expect(response).toMatchObject({ status: 409, body: { code: 'sale_is_reversal' } });
  });

  it('needs a reason', async () => {
    const { owner, sale } = await createSoldPair();

    const response = await owner.post(`/sales/${sale.id}/void`, { reason: ' ' });

    expect(response.status).toBe(422);
  });

  it("answers 404 for another business's sale", async () => {
    const { sale } = await createSoldPair();
    const { owner } = await createTestBusiness();

    const response = await owner.post(`/sales/${sale.id}/void`, { reason: 'Mistake' });

    expect(response.status).toBe(404);
  });
});

describe('a refund', () => {
  it('reverses the chosen quantity and restocks it', async () => {
    const { business, itemId, sale, refundOne } = await createSoldPair();

    const refund = await refundSale(business, sale.id, refundOne);

    expect(await getSaleRow(refund.id)).toMatchObject({ total: -111_000, costOfGoods: -60_000 });
    expect(await getStock(business, itemId)).toEqual({ qty: 4, value: 240_000 });
  });

  it('has no cost without restocking', async () => {
    const { business, itemId, sale, refundOne } = await createSoldPair();

    const refund = await refundSale(business, sale.id, refundOne, { restock: false });

    expect(await getSaleRow(refund.id)).toMatchObject({ total: -111_000, costOfGoods: 0 });
    expect(await getStock(business, itemId)).toMatchObject({ qty: 3 });
  });

  it('rounds its parts so that they add up to the rounded total', async () => {
    const { business, itemId } = await createTestShop(
      { roundingIncrement: 500 },
      { price: 12_000 },
    );
    const sale = await completeSale(business, { lines: [{ itemId, qty: 3 }] });
    const refundOne = () => refundSale(business, sale.id, [{ lineId: sale.lines[0].id, qty: 1 }]);

    const refunds = [await refundOne(), await refundOne(), await refundOne()];

    expect(sale.total).toBe(40_000);
    expect(refunds.map((refund) => refund.total)).toEqual([-13_500, -13_000, -13_500]);
  });

  it('returns an inclusive price whole', async () => {
    const { business, itemId } = await createTestShop({ pricesIncludeTax: true }, { price: 5_000 });
    const sale = await completeSale(business, { lines: [{ itemId, qty: 2 }] });

    const refund = await refundSale(business, sale.id, [{ lineId: sale.lines[0].id, qty: 1 }]);

    expect(refund.total).toBe(-5_000);
  });

  it('pays back by the method that the Owner picks', async () => {
    const { business, sale, refundOne } = await createSoldPair();

    const refund = await refundSale(business, sale.id, refundOne, { method: 'ewallet' });

    expect(refund.payments).toMatchObject([{ method: 'ewallet', amount: -111_000 }]);
  });

  it('applies once when it is retried', async () => {
    const { owner, sale, refundOne } = await createSoldPair();
    const body = buildRefundBody(refundOne);

    await expectSuccess(owner.post(`/sales/${sale.id}/refunds`, body));
    const { reversals } = await expectSuccess(owner.post(`/sales/${sale.id}/refunds`, body));

    expect(reversals).toHaveLength(1);
  });

  it('is refused beyond what is left', async () => {
    const { business, owner, sale, refundOne } = await createSoldPair();
    await refundSale(business, sale.id, refundOne);

    const response = await owner.post(
      `/sales/${sale.id}/refunds`,
      buildRefundBody([{ ...refundOne[0], qty: 1.001 }]),
    );

    expect(response).toMatchObject({ status: 422, body: { code: 'refund_exceeds_sale' } });
  });

  it('is refused when it lists a line twice', async () => {
    const { owner, sale, refundOne } = await createSoldPair();

    const response = await owner.post(
      `/sales/${sale.id}/refunds`,
      buildRefundBody([...refundOne, ...refundOne]),
    );

    expect(response.status).toBe(422);
  });

  it('is refused after a void', async () => {
    const { business, owner, sale, refundOne } = await createSoldPair();
    await voidSale(business, sale.id);

    const response = await owner.post(`/sales/${sale.id}/refunds`, buildRefundBody(refundOne));

    expect(response).toMatchObject({ status: 409, body: { code: 'sale_voided' } });
  });
});

it.each(['void', 'refunds', 'review'])("answers 403 to a cashier's POST to %s", async (action) => {
  const { business, sale, refundOne } = await createSoldPair();
  const cashier = await addStaff(business, 'cashier');

  const response = await cashier.post(`/sales/${sale.id}/${action}`, buildRefundBody(refundOne));

  expect(response.status).toBe(403);
});
