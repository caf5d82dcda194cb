import { randomUUID } from 'node:crypto';

import type { TestBusiness } from './testBusiness';
import { expectSuccess } from './testClient';

export async function addCustomer(business: TestBusiness, fields: object = {}): Promise<string> {
  const id = randomUUID();
  await expectSuccess(
    business.owner.push('customer.create', { id, name: 'Dewi Lestari', ...fields }),
  );
  return id;
}

/** Adds a pet, and a customer for it unless `fields` names one. */
export async function addPet(
  business: TestBusiness,
  fields: Record<string, unknown> = {},
): Promise<string> {
  const id = randomUUID();
  const customerId = fields.customerId ?? (await addCustomer(business));
  await expectSuccess(
    business.owner.push('pet.create', { id, customerId, name: 'Bruno', species: 'Dog', ...fields }),
  );
  return id;
}
