import { getStock, listMovements } from '../support/catalogFixtures';
import { createStockedBusiness, issueStock, postStockRequest } from '../support/stockFixtures';
import { setTime } from '../support/testServer';

const MORNING = '2026-03-17T02:00:00Z';
const NOON = '2026-03-17T05:00:00Z';
const EVENING = '2026-03-17T11:00:00Z';

/** Each test starts in the evening, with 10 units worth 600,000 from the day before. */
async function createCountFixture() {
  const { business, itemId } = await createStockedBusiness();
  setTime(EVENING);
  const postCount = (countedQty: number, countedAt?: string) =>
    postStockRequest(business, '/stock/counts', { lines: [{ itemId, countedQty, countedAt }] });
  return { business, itemId, postCount };
}

describe('POST /stock/counts', () => {
  it.each([
    [7, { qty: -3, value: -180_000 }],
    [12, { qty: 2, value: 120_000 }],
    [10, { qty: 0, value: 0 }],
  ])('posts the difference of a count of %d', async (countedQty, expectedMovement) => {
    const { itemId, postCount } = await createCountFixture();

    await postCount(countedQty);

    expect((await listMovements(itemId)).at(-1)).toEqual({ reason: 'count', ...expectedMovement });
  });

  it('keeps a sale made between counting and posting', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await issueStock(business, itemId, 2, NOON);

    await postCount(9, MORNING);

    expect(await getStock(business, itemId)).toEqual({ qty: 7, value: 420_000 });
  });

  it('changes nothing when the same count is posted again with a new id', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await postCount(8, MORNING);
    await issueStock(business, itemId, 1, NOON);

    await postCount(8, MORNING);

    expect(await getStock(business, itemId)).toEqual({ qty: 7, value: 420_000 });
  });

  it('ignores a count that is older than the latest one', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await postCount(8, NOON);

    await postCount(9, MORNING);

    expect(await getStock(business, itemId)).toEqual({ qty: 8, value: 480_000 });
  });

  it('treats a future time as now, so later sales still take stock', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await postCount(10, '2027-01-01T00:00:00Z');

    await issueStock(business, itemId, 2);

    expect(await getStock(business, itemId)).toEqual({ qty: 8, value: 480_000 });
  });

  it('refuses a count from more than 7 days ago', async () => {
    const { postCount } = await createCountFixture();

    const response = await postCount(9, '2026-03-09T00:00:00Z');

    expect(response.body.code).toBe('count_too_old');
  });
});

describe('a sale that syncs after a count', () => {
  it('is offset when it happened before the count', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await postCount(8, NOON);

    await issueStock(business, itemId, 2, MORNING);

    expect((await listMovements(itemId)).slice(1)).toEqual([
      { reason: 'count', qty: -2, value: -120_000 },
      { reason: 'sale', qty: -2, value: -120_000 },
      { reason: 'count', qty: 2, value: 120_000 },
    ]);
  });

  it('is offset by a count that found no difference', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await postCount(10, NOON);

    await issueStock(business, itemId, 2, MORNING);

    expect(await getStock(business, itemId)).toEqual({ qty: 10, value: 600_000 });
  });

  it('is not flagged for the negative stock that its offset undoes', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await postCount(0, NOON);

    const result = await issueStock(business, itemId, 10, MORNING);

    expect(result).toEqual({ costs: [600_000], hasNegativeStock: false });
  });

  it('takes stock when it happened after the count', async () => {
    const { business, itemId, postCount } = await createCountFixture();
    await postCount(8, MORNING);

    await issueStock(business, itemId, 2, NOON);

    expect(await getStock(business, itemId)).toEqual({ qty: 6, value: 360_000 });
  });
});
