import { Sale } from '../../src/models/Sale';
import { getStock } from '../support/catalogFixtures';
import { createTestShop, pushSale } from '../support/saleFixtures';
import { addBranch, addStaff } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

it.each([
  ['another price', { price: 90_000 }, {}, 'sale_price_denied'],
  ['another tax rate', {}, { taxRate: 0 }, 'tax_settings_denied'],
  ['another tax mode', {}, { pricesIncludeTax: true }, 'tax_settings_denied'],
  ['another rounding', {}, { roundingIncrement: 100_000 }, 'tax_settings_denied'],
])('answers 403 to a cashier who uses %s', async (_name, lineFields, saleFields, code) => {
  const { business, itemId } = await createTestShop();
  const cashier = await addStaff(business, 'cashier');

  const response = await pushSale(
    business,
    { ...saleFields, lines: [{ itemId, ...lineFields }] },
    cashier,
  );

  expect(response).toMatchObject({ status: 403, body: { code } });
});

it('answers 403 to a price that was replaced more than 7 days ago', async () => {
  const { business, itemId } = await createTestShop();
  const cashier = await addStaff(business, 'cashier');
  await expectSuccess(business.owner.patch(`/items/${itemId}`, { price: 120_000 }));
  setTime('2026-03-23T03:01:00Z');

  const response = await pushSale(business, { lines: [{ itemId, price: 100_000 }] }, cashier);

  expect(response.status).toBe(403);
});

it.each([
  ['line', { discount: 1 }, {}],
  ['order', {}, { orderDiscount: 1 }],
])(
  'answers 403 to a discount on the %s without that permission',
  async (_name, lineFields, saleFields) => {
    const { business, itemId } = await createTestShop();
    const cashier = await addStaff(business, 'cashier', {
      permissionOverrides: { giveDiscounts: false },
    });

    const response = await pushSale(
      business,
      { ...saleFields, lines: [{ itemId, ...lineFields }] },
      cashier,
    );

    expect(response).toMatchObject({ status: 403, body: { code: 'permission_denied' } });
  },
);

it.each(['doctor', 'groomer', 'inventory'] as const)('answers 403 to the role %s', async (role) => {
  const { business, itemId } = await createTestShop();

  const response = await pushSale(
    business,
    { lines: [{ itemId }] },
    await addStaff(business, role),
  );

  expect(response.status).toBe(403);
});

it("answers 403 to a sale outside the cashier's branches", async () => {
  const { business, itemId } = await createTestShop();
  const branchId = await addBranch(business);

  const response = await pushSale(
    business,
    { branchId, lines: [{ itemId }] },
    await addStaff(business, 'cashier'),
  );

  expect(response).toMatchObject({ status: 403, body: { code: 'branch_denied' } });
});

it("answers 404 to another business's item", async () => {
  const { business } = await createTestShop();
  const otherShop = await createTestShop();

  const response = await pushSale(business, { lines: [{ itemId: otherShop.itemId }] });

  expect(response.status).toBe(404);
});

it.each([
  ['total_mismatch', {}, { total: 100_000 }],
  ['payment_too_small', {}, { payments: [{ method: 'cash', amount: 110_999 }] }],
  ['non_cash_exceeds_total', {}, { payments: [{ method: 'debit', amount: 111_001 }] }],
  ['discount_too_large', { discount: 100_001 }, { total: 0 }],
  ['amount_too_large', { qty: 1_000_000, price: 1e12 }, { total: 0 }],
  ['line_mismatch', { itemType: 'service' }, {}],
  ['invalid_input', { qty: 0 }, {}],
  ['invalid_input', { qty: 1.0001 }, {}],
])('answers 422 %s and writes nothing', async (code, lineFields, saleFields) => {
  const { business, itemId } = await createTestShop();

  const response = await pushSale(business, { ...saleFields, lines: [{ itemId, ...lineFields }] });

  expect(response).toMatchObject({ status: 422, body: { code } });
  expect(await Sale.count({ where: { businessId: business.id } })).toBe(0);
  expect(await getStock(business, itemId)).toMatchObject({ qty: 5 });
});
