import { createProduct } from '../support/catalogFixtures';
import { addCustomer, addPet } from '../support/customerFixtures';
import { completeSale, refundSale, voidSale } from '../support/saleFixtures';
import { addBranch, addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

/** A business without tax, whose one product costs 100,000. */
async function createShop() {
  const business = await createTestBusiness({ taxRate: 0 });
  const itemId = await createProduct(business);
  const customerId = await addCustomer(business, { name: 'Dewi', phone: '+6281200000001' });

  function sellOn(date: string, qty: number, fields: object = {}) {
    setTime(`${date}T03:00:00Z`);
    return completeSale(business, { customerId, lines: [{ itemId, qty }], ...fields });
  }
  return { business, customerId, sellOn };
}

describe("a customer's summary", () => {
  it('counts two sales on one day as one visit', async () => {
    const { business, customerId, sellOn } = await createShop();
    await sellOn('2026-04-01', 1);
    await sellOn('2026-04-05', 1);
    await sellOn('2026-04-05', 2);

    const { body } = await business.owner.get(`/customers/${customerId}/summary`);

    expect(body).toEqual({ visitCount: 2, totalSpend: 400_000, lastVisitDate: '2026-04-05' });
  });

  it('leaves out a voided sale and subtracts a refund', async () => {
    const { business, customerId, sellOn } = await createShop();
    const refunded = await sellOn('2026-04-01', 3);
    const voided = await sellOn('2026-04-05', 1);
    await voidSale(business, voided.id);
    await refundSale(business, refunded.id, [{ lineId: refunded.lines[0].id, qty: 1 }]);

    const { body } = await business.owner.get(`/customers/${customerId}/summary`);

    expect(body).toEqual({ visitCount: 1, totalSpend: 200_000, lastVisitDate: '2026-04-01' });
  });

  it('counts a clinic visit without a sale', async () => {
    const { business, customerId } = await createShop();
    const petId = await addPet(business, { customerId });
    setTime('2026-04-02T03:00:00Z');
    const visit = {
      id: crypto.randomUUID(),
      branchId: business.branchId,
      petId,
      doctorId: null,
      serviceId: null,
    };
    await expectSuccess(business.owner.push('visit.open', visit));

    const { body } = await business.owner.get(`/customers/${customerId}/summary`);

    expect(body).toEqual({ visitCount: 1, totalSpend: 0, lastVisitDate: '2026-04-02' });
  });

  it('shows a cashier nothing from other branches', async () => {
    const { business, customerId, sellOn } = await createShop();
    const cashier = await addStaff(business, 'cashier', { branchIds: [await addBranch(business)] });
    await sellOn('2026-04-01', 1);

    const { body } = await cashier.get(`/customers/${customerId}/summary`);

    expect(body).toEqual({ visitCount: 0, totalSpend: 0, lastVisitDate: null });
  });

  it('is refused to a doctor', async () => {
    const { business, customerId } = await createShop();
    const doctor = await addStaff(business, 'doctor');

    expect((await doctor.get(`/customers/${customerId}/summary`)).status).toBe(403);
  });
});

describe('a marketing segment', () => {
  it('leaves out those without a contact and those who opted out', async () => {
    const { business } = await createShop();
    await addCustomer(business, { email: 'agus@example.com' });
    await addCustomer(business);
    await addCustomer(business, { phone: '0813', noMarketing: true });

    const { body } = await business.owner.get('/marketing/segment');

    expect(body).toMatchObject({
      customerCount: 4,
      contactCount: 2,
      withoutContactCount: 1,
      noMarketingCount: 1,
    });
  });

  it.each([
    [{ lastVisitBefore: '2026-04-06' }, 1],
    [{ lastVisitBefore: '2026-04-05' }, 0],
    [{ spendAbove: 199_999 }, 1],
    [{ spendAbove: 200_000 }, 0],
    [{ species: 'dog' }, 1],
    [{ species: 'Cat' }, 0],
  ])('with the filter %j has %i contacts', async (filter, contactCount) => {
    const { business, customerId, sellOn } = await createShop();
    await addCustomer(business, { name: 'Never visited', phone: '0813' });
    await addPet(business, { customerId, species: 'Dog' });
    await addPet(business, { customerId, species: 'Cat', deceased: true });
    await sellOn('2026-04-05', 2);

    expect((await business.owner.get('/marketing/segment', filter)).body).toMatchObject({
      contactCount,
    });
  });

  it('exports only the contacts, with the phone as text', async () => {
    const { business, customerId, sellOn } = await createShop();
    await addPet(business, { customerId });
    await addCustomer(business, { phone: '0813', noMarketing: true });
    await sellOn('2026-04-05', 2);

    const { text } = await business.owner.get('/marketing/segment/export');

    expect(text).toBe(
      '\uFEFFName,Phone,E-mail,Pets,Visits,Total spend,Last visit\r\n' +
        "Dewi,'+6281200000001,,Bruno,1,200000,2026-04-05\r\n",
    );
  });

  it.each([
    [{}, 403],
    [{ exportMarketing: true }, 200],
  ])('answers a cashier with the switches %j with %i', async (permissionOverrides, status) => {
    const cashier = await addStaff(await createTestBusiness(), 'cashier', { permissionOverrides });

    expect((await cashier.get('/marketing/segment/export')).status).toBe(status);
  });
});
