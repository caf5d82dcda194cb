import { addStaff, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';

it.each([[{ active: false }], [{ role: 'cashier' }]])(
  'refuses the change %j to the last active Owner',
  async (changes) => {
    const { owner } = await createTestBusiness();

    const response = await owner.patch(`/staff/${owner.staffId}`, changes);

    expect(response.body.code).toBe('last_owner');
  },
);

it('refuses a role without a branch', async () => {
  const business = await createTestBusiness();
  const cashier = await addStaff(business, 'cashier');

  const response = await business.owner.patch(`/staff/${cashier.staffId}`, { branchIds: [] });

  expect(response.body.code).toBe('branch_required');
});

it('grants nothing outside the per-employee switches', async () => {
  const business = await createTestBusiness();
  const cashier = await addStaff(business, 'cashier');

  const response = await business.owner.patch(`/staff/${cashier.staffId}`, {
    permissionOverrides: { reverseSales: true },
  });

  expect(response.status).toBe(422);
});

it('refuses the next request of a deactivated staff member', async () => {
  const business = await createTestBusiness();
  const cashier = await addStaff(business, 'cashier');

  await expectSuccess(business.owner.patch(`/staff/${cashier.staffId}`, { active: false }));

  expect(await cashier.get('/sync')).toMatchObject({
    status: 401,
    body: { code: 'staff_deactivated' },
  });
});

it('restores access on reactivation', async () => {
  const business = await createTestBusiness();
  const cashier = await addStaff(business, 'cashier');
  await expectSuccess(business.owner.patch(`/staff/${cashier.staffId}`, { active: false }));

  await expectSuccess(business.owner.patch(`/staff/${cashier.staffId}`, { active: true }));

  expect((await cashier.get('/sync')).status).toBe(200);
});
