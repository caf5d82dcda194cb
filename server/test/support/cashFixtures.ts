import { randomUUID } from 'node:crypto';

import type { TestBusiness } from './testBusiness';
import { expectSuccess, type StaffClient } from './testClient';

export async function openShift(
  client: StaffClient,
  branchId: string,
  openingCash = 500_000,
): Promise<string> {
  const id = randomUUID();
  await expectSuccess(client.push('shift.open', { id, branchId, openingCash }));
  return id;
}

/** Looks up one of the default categories, such as `Supplies` or `Other income`. */
export async function findCategoryId(business: TestBusiness, name: string): Promise<string> {
  const categories = await business.owner.pullRecords('cashCategory');
  return categories.find((category) => category.name === name).id;
}

/** By default a cash expense of 25,000 for supplies. */
export async function buildCashEntryPayload(
  business: TestBusiness,
  fields: object = {},
  categoryName = 'Supplies',
) {
  const categoryId = await findCategoryId(business, categoryName);
  return {
    id: randomUUID(),
    branchId: business.branchId,
    account: 'cash',
    amount: 25_000,
    categoryId,
    ...fields,
  };
}

export async function addCashEntry(
  business: TestBusiness,
  fields: object = {},
  categoryName = 'Supplies',
): Promise<string> {
  const payload = await buildCashEntryPayload(business, fields, categoryName);
  await expectSuccess(business.owner.push('cashEntry.create', payload));
  return payload.id;
}
