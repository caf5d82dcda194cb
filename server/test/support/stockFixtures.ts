import { randomUUID } from 'node:crypto';

import { Item } from '../../src/models/Item';
import { issueItems } from '../../src/services/stock/stockLedger';
import { createProduct } from './catalogFixtures';
import { createTestBusiness, runAs, type TestBusiness } from './testBusiness';

/** A business with 10 units of one product, worth 600,000, in its first branch. */
export async function createStockedBusiness() {
  const business = await createTestBusiness();
  const openingStock = [{ branchId: business.branchId, qty: 10 }];
  return { business, itemId: await createProduct(business, { openingStock }) };
}

/** Posts the movements of a sale, without the sale. */
export async function issueStock(
  business: TestBusiness,
  itemId: string,
  qty: number,
  soldAt?: string,
) {
  const item = await Item.findByPk(itemId, { rejectOnEmpty: true });
  const occurredAt = soldAt ? new Date(soldAt) : undefined;
  return runAs(business.owner, (context) =>
    issueItems(context, { branchId: business.branchId, reason: 'sale', occurredAt }, [
      { itemType: item.type, itemId, qty },
    ]),
  );
}

/** Adds a new id and the first branch to the body of a stock request. */
export function buildStockBody(business: TestBusiness, fields: object) {
  return { id: randomUUID(), branchId: business.branchId, ...fields };
}

export function postStockRequest(business: TestBusiness, path: string, fields: object) {
  return business.owner.post(path, buildStockBody(business, fields));
}
