import { randomUUID } from 'node:crypto';

import { addCustomer, addPet } from '../support/customerFixtures';
import { addStaff, createTestBusiness } from '../support/testBusiness';

describe('customers', () => {
  it('need only a name', async () => {
    const business = await createTestBusiness();

    const id = await addCustomer(business, { name: 'Dewi' });

    expect(await business.owner.pullRecord('customer', id)).toMatchObject({
      name: 'Dewi',
      phone: '',
      email: null,
      noMarketing: false,
    });
  });

  it("merge two devices' edits of different fields", async () => {
    const business = await createTestBusiness();
    const cashier = await addStaff(business, 'cashier');
    const id = await addCustomer(business);

    await business.owner.push('customer.update', { id, phone: '0812' });
    await cashier.push('customer.update', { id, notes: 'Prefers mornings' });

    expect(await business.owner.pullRecord('customer', id)).toMatchObject({
      phone: '0812',
      notes: 'Prefers mornings',
    });
  });

  it('cannot be edited by another business', async () => {
    const id = await addCustomer(await createTestBusiness());
    const other = await createTestBusiness();

    expect((await other.owner.push('customer.update', { id, name: 'X' })).status).toBe(404);
  });

  it('cannot be registered by a groomer', async () => {
    const groomer = await addStaff(await createTestBusiness(), 'groomer');

    const response = await groomer.push('customer.create', { id: randomUUID(), name: 'Dewi' });

    expect(response.status).toBe(403);
  });
});

describe('pets', () => {
  it('can move to another owner', async () => {
    const business = await createTestBusiness();
    const id = await addPet(business);
    const customerId = await addCustomer(business, { name: 'Agus' });

    await business.owner.push('pet.update', { id, customerId });

    expect(await business.owner.pullRecord('pet', id)).toMatchObject({ name: 'Bruno', customerId });
  });

  it("cannot belong to another business's customer", async () => {
    const customerId = await addCustomer(await createTestBusiness());
    const other = await createTestBusiness();

    const response = await other.owner.push('pet.create', {
      id: randomUUID(),
      customerId,
      name: 'Milo',
    });

    expect(response.status).toBe(404);
  });

  it('cannot have a photo on another host, which would receive the token', async () => {
    const business = await createTestBusiness();
    const id = await addPet(business);

    const response = await business.owner.push('pet.update', {
      id,
      photoUrl: 'https://example.invalid/a.jpg',
    });

    expect(response.status).toBe(422);
  });
});
