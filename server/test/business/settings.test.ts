import { addCashEntry } from '../support/cashFixtures';
import { createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

it('changes the currency and its exponent while no amount exists', async () => {
  const { owner } = await createTestBusiness();

  await expectSuccess(owner.patch('/business', { currency: 'KWD' }));

  expect(await owner.pullRecords('business')).toMatchObject([
    { currency: 'KWD', currencyExponent: 3 },
  ]);
});

it('fixes the currency once an amount exists', async () => {
  const business = await createTestBusiness();
  await addCashEntry(business);

  const response = await business.owner.patch('/business', { currency: 'USD' });

  expect(response.body.code).toBe('currency_fixed');
});

it('refuses to deactivate the last active branch', async () => {
  const { owner, branchId } = await createTestBusiness();

  const response = await owner.patch(`/branches/${branchId}`, { active: false });

  expect(response.body.code).toBe('last_branch');
});

it('refuses a branch code that is in use', async () => {
  const { owner } = await createTestBusiness();

  const response = await owner.post('/branches', {
    name: 'Second',
    code: 'kmg',
    timeZone: 'Asia/Jakarta',
  });

  expect(response.body.code).toBe('branch_code_taken');
});

describe('change log', () => {
  it('holds only the fields that changed', async () => {
    const { owner } = await createTestBusiness();

    await expectSuccess(owner.patch('/business', { name: 'Happy Tails', taxRate: 12 }));

    const { entries } = await expectSuccess(owner.get('/audit-entries'));
    expect(entries).toMatchObject([
      { actorId: owner.staffId, changes: [{ field: 'taxRate', before: 11, after: 12 }] },
    ]);
  });

  it('pages through entries of one instant without repeating or skipping any', async () => {
    const { owner } = await createTestBusiness();
    for (let taxRate = 20; taxRate < 72; taxRate++)
      await expectSuccess(owner.patch('/business', { taxRate }));

    const firstPage = await expectSuccess(owner.get('/audit-entries'));
    const secondPage = await expectSuccess(
      owner.get('/audit-entries', { cursor: firstPage.nextCursor }),
    );

    const ids = [...firstPage.entries, ...secondPage.entries].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([52, 52]);
  });
});
