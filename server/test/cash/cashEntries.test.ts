import { randomUUID } from 'node:crypto';

import { addCashEntry, buildCashEntryPayload, openShift } from '../support/cashFixtures';
import { addStaff, createTestBusiness, type TestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

let business: TestBusiness;

beforeEach(async () => {
  business = await createTestBusiness();
});

async function listAmountsByAccount() {
  const entries = await business.owner.pullRecords('cashEntry');
  return entries.map(({ account, amount }) => [account, amount]).sort();
}

async function depositCash(amount: number) {
  const id = randomUUID();
  await expectSuccess(
    business.owner.push('cashEntry.transfer', {
      id,
      branchId: business.branchId,
      account: 'cash',
      toAccount: 'bank',
      amount,
    }),
  );
  return id;
}

function reverseEntry(entryId: string, id = randomUUID()) {
  return business.owner.post(`/cash-entries/${entryId}/reversal`, { id, reason: 'Typing error' });
}

describe('cash entries', () => {
  it.each([
    ['Supplies', -25_000],
    ['Other income', 25_000],
  ])('signs an entry in the category %s', async (categoryName, expectedAmount) => {
    await addCashEntry(business, { amount: 25_000 }, categoryName);

    expect(await listAmountsByAccount()).toEqual([['cash', expectedAmount]]);
  });

  it('keeps a bank expense out of the drawer', async () => {
    const shiftId = await openShift(business.owner, business.branchId);

    const entryId = await addCashEntry(business, { account: 'bank', shiftId });

    expect((await business.owner.pullRecord('cashEntry', entryId)).shiftId).toBeNull();
  });

  it('posts a deposit as a pair that sums to zero', async () => {
    await depositCash(300_000);

    expect(await listAmountsByAccount()).toEqual([
      ['bank', 300_000],
      ['cash', -300_000],
    ]);
  });

  it("refuses a cashier's owner drawing", async () => {
    const cashier = await addStaff(business, 'cashier');

    const response = await cashier.push(
      'cashEntry.create',
      await buildCashEntryPayload(business, {}, 'Owner drawings'),
    );

    expect(response.status).toBe(403);
  });

  it('refuses an expense from a cashier whose switch is off', async () => {
    const cashier = await addStaff(business, 'cashier', {
      permissionOverrides: { recordExpenses: false },
    });

    const response = await cashier.push('cashEntry.create', await buildCashEntryPayload(business));

    expect(response.status).toBe(403);
  });
});

describe('reversals', () => {
  it('dates the opposite entry on the day of the reversal', async () => {
    const entryId = await addCashEntry(business);
    const reversalId = randomUUID();
    setTime('2026-04-02T03:00:00Z');

    await expectSuccess(reverseEntry(entryId, reversalId));

    expect(await business.owner.pullRecord('cashEntry', reversalId)).toMatchObject({
      amount: 25_000,
      businessDate: '2026-04-02',
      category: 'Supplies',
    });
  });

  it('refuses to reverse an entry twice', async () => {
    const entryId = await addCashEntry(business);
    await expectSuccess(reverseEntry(entryId));

    expect((await reverseEntry(entryId)).body.code).toBe('entry_already_reversed');
  });

  it('reverses both halves of a transfer', async () => {
    await expectSuccess(reverseEntry(await depositCash(300_000)));

    expect(await listAmountsByAccount()).toEqual([
      ['bank', -300_000],
      ['bank', 300_000],
      ['cash', -300_000],
      ['cash', 300_000],
    ]);
  });
});

describe('doctor payouts', () => {
  const buildPayout = (doctorId: string) => ({
    id: randomUUID(),
    branchId: business.branchId,
    doctorId,
    account: 'bank',
    amount: 40_000,
  });

  it('posts a retried payout once', async () => {
    const payout = buildPayout((await addStaff(business, 'doctor')).staffId);

    await expectSuccess(business.owner.post('/doctor-payouts', payout));
    await expectSuccess(business.owner.post('/doctor-payouts', payout));

    expect(await listAmountsByAccount()).toEqual([['bank', -40_000]]);
  });

  it('refuses a payout to staff who never practised', async () => {
    const payout = buildPayout((await addStaff(business, 'groomer')).staffId);

    expect((await business.owner.post('/doctor-payouts', payout)).body.code).toBe('not_a_doctor');
  });
});
