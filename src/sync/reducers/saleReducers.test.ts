import { createSale } from '@test/mutations';
import { buildRecord, TEST_NOW, TEST_BRANCH_ID, TEST_STAFF_ID } from '@test/records';

import type { UnnumberedSale } from '../MutationWriter';
import { RecordDatabase } from '../RecordDatabase';
import { reduceMutation } from '.';
import { upsertRecord, type RecordChange } from './reducer';

const drug = buildRecord('item', { type: 'drug' });
const bath = buildRecord('item', { type: 'service' });

function createDatabase(...changes: RecordChange[]) {
  const database = new RecordDatabase();
  const branch = upsertRecord('branch', buildRecord('branch', { id: TEST_BRANCH_ID }));
  for (const change of [
    branch,
    upsertRecord('item', drug),
    upsertRecord('item', bath),
    ...changes,
  ]) {
    database.applyChange(change);
  }
  return database;
}

/** Sells two units at a price of zero. */
function applySale(
  database: RecordDatabase,
  line: Partial<UnnumberedSale['lines'][number]>,
  fields = {},
) {
  const sale = createSale(0, { qty: 2 });
  const lines = sale.lines.map((defaultLine) => ({ ...defaultLine, ...line }));
  const changes = reduceMutation(database.view, {
    type: 'sale.complete',
    payload: { ...sale, number: 'KMG-A-0001', customerId: 'dewi', lines, ...fields },
    createdAt: TEST_NOW,
    staffId: TEST_STAFF_ID,
    deviceId: 'device',
    offlineCreated: true,
  });
  for (const change of changes) database.applyChange(change);
}

it("takes a compound's ingredients from stock", () => {
  const compound = buildRecord('item', {
    type: 'compound',
    components: [{ itemId: drug.id, qty: 0.15 }],
  });
  const database = createDatabase(
    upsertRecord('item', compound),
    upsertRecord('stock', buildRecord('stock', { itemId: drug.id, qty: 1 })),
  );

  applySale(database, { itemType: 'compound', itemId: compound.id });

  expect(database.view.list('stock')).toMatchObject([{ itemId: drug.id, qty: 0.7 }]);
});

it('takes no stock again once the sale has arrived', () => {
  const database = createDatabase(upsertRecord('sale', buildRecord('sale', { id: 'sale' })));

  applySale(database, { itemType: 'drug', itemId: drug.id }, { id: 'sale' });

  expect(database.view.list('stock')).toEqual([]);
});

it('marks a charge as paid', () => {
  const charge = buildRecord('charge', { refId: bath.id, qty: 2 });
  const database = createDatabase(upsertRecord('charge', charge));

  applySale(database, { itemType: 'service', itemId: bath.id, chargeId: charge.id });

  expect(database.view.get('charge', charge.id)).toEqual({ ...charge, paid: true });
});

it("gives a package's credits", () => {
  const bathPackage = buildRecord('item', {
    type: 'package',
    components: [{ itemId: bath.id, qty: 5 }],
  });
  const database = createDatabase(upsertRecord('item', bathPackage));

  applySale(database, { itemType: 'package', itemId: bathPackage.id });

  expect(database.view.list('packageCredit')).toMatchObject([{ serviceId: bath.id, totalQty: 10 }]);
});

it('counts the use of a credit', () => {
  const credit = buildRecord('packageCredit', {
    customerId: 'dewi',
    serviceId: bath.id,
    totalQty: 5,
  });
  const database = createDatabase(upsertRecord('packageCredit', credit));

  applySale(database, { itemType: 'service', itemId: bath.id, packageCreditId: credit.id });

  expect(database.view.get('packageCredit', credit.id)).toEqual({ ...credit, usedQty: 2 });
});
