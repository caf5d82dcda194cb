import { issueItems } from '../../src/services/stock/stockLedger';
import { receiveStock } from '../support/catalogFixtures';
import { createStockedBusiness, issueStock, postStockRequest } from '../support/stockFixtures';
import { addBranch, addStaff, createTestBusiness, runAs } from '../support/testBusiness';

const PATH = '/stock-movements';

describe('GET /stock-movements', () => {
  it('lists the latest movement first, with the level after each', async () => {
    const { business, itemId } = await createStockedBusiness();
    await issueStock(business, itemId, 3);

    const { body } = await business.owner.get(PATH, { itemId });

    expect(body.movements).toMatchObject([
      { reason: 'sale', qty: -3, qtyAfter: 7, valueAfter: 420_000, businessDate: '2026-03-16' },
      { reason: 'opening', qty: 10, qtyAfter: 10, actorName: 'Maya Wijaya' },
    ]);
  });

  it('continues at nextCursor', async () => {
    const { business, itemId } = await createStockedBusiness();
    const lines = Array.from({ length: 50 }, () => ({
      itemType: 'product' as const,
      itemId,
      qty: 0.1,
    }));
    await runAs(business.owner, (context) =>
      issueItems(context, { branchId: business.branchId, reason: 'sale' }, lines),
    );
    const firstPage = await business.owner.get(PATH, { itemId });

    const { body } = await business.owner.get(PATH, { itemId, before: firstPage.body.nextCursor });

    expect(body).toMatchObject({
      movements: [{ reason: 'opening', qtyAfter: 10, valueAfter: 600_000 }],
      nextCursor: null,
    });
  });

  it('leaves out branches that the user is not in', async () => {
    const { business, itemId } = await createStockedBusiness();
    await receiveStock(business, { itemId, qty: 1, branchId: await addBranch(business) });
    const inventory = await addStaff(business, 'inventory');

    const { body } = await inventory.get(PATH, { itemId });

    expect(body.movements).toMatchObject([{ branchName: 'Kemang' }]);
  });

  it('refuses a cashier', async () => {
    const { business, itemId } = await createStockedBusiness();
    const cashier = await addStaff(business, 'cashier');

    expect((await cashier.get(PATH, { itemId })).status).toBe(403);
  });
});

describe('GET /stock-movements/{id}', () => {
  async function getLatestMovementPath(client, itemId: string) {
    const { body } = await client.get(PATH, { itemId });
    return `${PATH}/${body.movements[0].id}`;
  }

  it('names the other end of a transfer', async () => {
    const { business, itemId } = await createStockedBusiness();
    const toBranchId = await addBranch(business);
    await postStockRequest(business, PATH, { itemId, reason: 'transfer', qty: 4, toBranchId });

    const { body } = await business.owner.get(await getLatestMovementPath(business.owner, itemId));

    expect(body).toMatchObject({ qty: 4, branchName: 'Bintaro', otherBranchName: 'Kemang' });
  });

  it("answers 404 for another business's movement", async () => {
    const { business, itemId } = await createStockedBusiness();
    const { owner } = await createTestBusiness();

    const response = await owner.get(await getLatestMovementPath(business.owner, itemId));

    expect(response.status).toBe(404);
  });

  it('refuses an id that is not a number', async () => {
    const { owner } = await createTestBusiness();

    expect((await owner.get(`${PATH}/abc`)).status).toBe(422);
  });
});
