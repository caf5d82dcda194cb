import { PackageCredit } from '../../src/models/PackageCredit';
import { createPackage, createService } from '../support/catalogFixtures';
import { addCustomer } from '../support/customerFixtures';
import { completeSale, pushSale, refundSale, voidSale } from '../support/saleFixtures';
import { addStaff, createTestBusiness } from '../support/testBusiness';

/** Sells two packages of three baths. */
async function sellPackages() {
  const business = await createTestBusiness();
  const cashier = await addStaff(business, 'cashier');
  const serviceId = await createService(business, { name: 'Bath', serviceCategory: 'groom' });
  const packageId = await createPackage(business, [{ itemId: serviceId, qty: 3 }]);
  const customerId = await addCustomer(business);
  const sale = await completeSale(business, { customerId, lines: [{ itemId: packageId, qty: 2 }] });
  const credit = await PackageCredit.findOne({ where: { customerId } });
  const creditLine = { itemId: serviceId, price: 0, packageCreditId: credit.id };
  const redeemCredit = (qty: number) =>
    completeSale(business, { customerId, lines: [{ ...creditLine, qty }] }, cashier);
  return { business, packageId, sale, credit, creditLine, redeemCredit };
}

it("counts a package's revenue at the sale and gives its credits", async () => {
  const { business, sale } = await sellPackages();

  expect(sale).toMatchObject({ netSales: 1_000_000, lines: [{ department: 'grooming' }] });
  expect(await business.owner.pullRecords('packageCredit')).toMatchObject([
    { packageName: 'Care Package', totalQty: 6, usedQty: 0 },
  ]);
});

it('gives no credits without a customer', async () => {
  const { business, packageId } = await sellPackages();

  await completeSale(business, { lines: [{ itemId: packageId }] });

  expect(await PackageCredit.count({ where: { businessId: business.id } })).toBe(1);
});

it('lets a cashier use a credit as a zero-price line', async () => {
  const { credit, redeemCredit } = await sellPackages();

  const sale = await redeemCredit(1);

  expect(sale).toMatchObject({ total: 0, flags: [] });
  expect(await credit.reload()).toMatchObject({ usedQty: 1 });
});

it('flags the use of a credit that is used up', async () => {
  const { redeemCredit } = await sellPackages();
  await redeemCredit(6);

  const sale = await redeemCredit(1);

  expect(sale.flags).toEqual(['credit_used_up']);
});

it("answers 422 to another customer's credit", async () => {
  const { business, creditLine } = await sellPackages();

  const response = await pushSale(business, {
    customerId: await addCustomer(business),
    lines: [creditLine],
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'line_mismatch' } });
});

it('returns the credit when its use is voided', async () => {
  const { business, credit, redeemCredit } = await sellPackages();
  const sale = await redeemCredit(2);

  await voidSale(business, sale.id);

  expect(await credit.reload()).toMatchObject({ totalQty: 6, usedQty: 0 });
});

it('withdraws the credits of a refunded package', async () => {
  const { business, sale, credit } = await sellPackages();

  await refundSale(business, sale.id, [{ lineId: sale.lines[0].id, qty: 1 }]);

  expect(await credit.reload()).toMatchObject({ totalQty: 3 });
});
