import { Payment } from '../../src/models/Payment';
import { createProduct, getStock, receiveStock } from '../support/catalogFixtures';
import { buildSalePayload } from '../support/saleFixtures';
import { createTestBusiness } from '../support/testBusiness';
import { buildMutation } from '../support/testClient';

it('names the invalid field of a payload', async () => {
  const { owner } = await createTestBusiness();

  const response = await owner.push('sale.complete', { id: 'not-a-uuid' });

  expect(response).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(/^id: /) },
  });
});

it('keeps a rejected mutation that was shown as saved for the Owner', async () => {
  const { owner } = await createTestBusiness();

  await owner.push('sale.complete', { total: 5 }, { offlineCreated: true });

  expect(await owner.pullRecords('rejectedMutation')).toMatchObject([
    { status: 'pending', payload: { total: 5 } },
  ]);
});

it('keeps nothing of a rejected mutation that the user waited for', async () => {
  const { owner } = await createTestBusiness();

  await owner.push('sale.complete', { total: 5 });

  expect(await owner.pullRecords('rejectedMutation')).toEqual([]);
});

it('records a sale once when it is pushed twice at once and again later', async () => {
  const business = await createTestBusiness();
  const itemId = await createProduct(business);
  await receiveStock(business, { itemId, qty: 5 });
  const payload = await buildSalePayload(business, { lines: [{ itemId, qty: 2 }] });
  const mutation = buildMutation('sale.complete', payload, { offlineCreated: true });
  const push = () => business.owner.pushAll([mutation]);

  const responses = [...(await Promise.all([push(), push()])), await push()];

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await business.owner.pullRecords('sale')).toHaveLength(1);
  expect(await Payment.count({ where: { businessId: business.id } })).toBe(1);
  expect(await getStock(business, itemId)).toMatchObject({ qty: 3 });
});
