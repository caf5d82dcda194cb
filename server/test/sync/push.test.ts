import { createTestBusiness } from '../support/testBusiness';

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
