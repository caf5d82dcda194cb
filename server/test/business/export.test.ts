import { strFromU8, unzipSync } from 'fflate';

import { createProduct } from '../support/catalogFixtures';
import { addCustomer } from '../support/customerFixtures';
import { parseCsv } from '../support/reportFixtures';
import { createTestBusiness, type TestBusiness } from '../support/testBusiness';
import { appContext } from '../support/testServer';

async function downloadArchive({ owner }: TestBusiness) {
  const response = await owner.get('/business/export').responseType('blob');
  return unzipSync(response.body);
}

async function downloadRows(business: TestBusiness, fileName: string) {
  return parseCsv(strFromU8((await downloadArchive(business))[fileName]));
}

it('has a file for every table but accounts, sync bookkeeping and photos', async () => {
  const fileNames = Object.keys(await downloadArchive(await createTestBusiness()));

  const tableNames = await appContext.database.getQueryInterface().showAllTables();

  expect(tableNames.filter((name) => !fileNames.includes(`${name}.csv`)).sort()).toEqual([
    'applied_operations',
    'changes',
    'database_epoch',
    'failed_attempts',
    'invites',
    'migrations',
    'password_resets',
    'photos',
    'sessions',
    'users',
  ]);
});

it('writes amounts in major units', async () => {
  const business = await createTestBusiness({ currency: 'USD' });
  await createProduct(business, { price: 1_250, cost: 700 });

  expect(await downloadRows(business, 'items.csv')).toMatchObject([
    { price: '12.50', cost: '7.00' },
  ]);
});

it("holds none of another business's rows", async () => {
  const business = await createTestBusiness();
  await addCustomer(business, { name: 'Dewi' });
  await addCustomer(await createTestBusiness(), { name: 'Andi' });

  expect(await downloadRows(business, 'customers.csv')).toMatchObject([{ name: 'Dewi' }]);
});

it('keeps a formula in a name as text', async () => {
  const business = await createTestBusiness();
  await addCustomer(business, { name: '=1+1' });

  expect(await downloadRows(business, 'customers.csv')).toMatchObject([{ name: "'=1+1" }]);
});
