import { randomUUID } from 'node:crypto';

import type { Role } from '../../src/domain/enums';
import { Session } from '../../src/models/Session';
import { Staff } from '../../src/models/Staff';
import { User } from '../../src/models/User';
import { createSession } from '../../src/services/account/sessionService';
import { authenticate, toStaffContext } from '../../src/services/account/authentication';
import type { WriteContext } from '../../src/services/context';
import { trackChange } from '../../src/services/sync/changeLog';
import { runWriteTransaction } from '../../src/services/transactions';
import { createClient, createStaffClient, expectSuccess, type StaffClient } from './testClient';
import { appContext } from './testServer';

/** Creates a user without a password, whose session stays valid however far a test moves the clock. */
export async function createTestUser(name = 'Test User') {
  const user = await User.create({
    name,
    email: `${randomUUID()}@example.com`,
    passwordHash: '',
    createdAt: appContext.clock.now(),
  });
  const token = await createSession(appContext, user.id);
  await Session.update({ lastUsedAt: new Date('2100-01-01') }, { where: { userId: user.id } });
  return { user, token };
}

/** By default: rupiah, 11% tax added to prices, and one branch in Jakarta. */
export async function createTestBusiness(settings: object = {}) {
  const { token } = await createTestUser('Maya Wijaya');
  const { business, branch } = await expectSuccess(
    createClient(token).post('/businesses', {
      name: 'Happy Tails',
      currency: 'IDR',
      taxRate: 11,
      pricesIncludeTax: false,
      branch: { name: 'Kemang', code: 'KMG', timeZone: 'Asia/Jakarta' },
      ...settings,
    }),
  );
  return { id: business.id, branchId: branch.id, owner: await createStaffClient(token) };
}

export type TestBusiness = Awaited<ReturnType<typeof createTestBusiness>>;

export async function addBranch(business: TestBusiness, fields: object = {}): Promise<string> {
  const branch = await expectSuccess(
    business.owner.post('/branches', {
      name: 'Bintaro',
      code: 'BTR',
      timeZone: 'Asia/Jakarta',
      ...fields,
    }),
  );
  return branch.id;
}

/** Calls services directly, in a write transaction on behalf of `client`. */
export async function runAs<Result>(
  client: StaffClient,
  write: (context: WriteContext) => Promise<Result>,
) {
  return runWriteTransaction(toStaffContext(await authenticate(appContext, client.token)), write);
}

/** Adds a staff member, by default to the business's first branch. */
export async function addStaff(business: TestBusiness, role: Role, fields: object = {}) {
  const { user, token } = await createTestUser();
  await runAs(business.owner, async (context) => {
    const staff = await Staff.create(
      {
        businessId: business.id,
        userId: user.id,
        name: `Test ${role}`,
        email: user.email,
        role,
        branchIds: [business.branchId],
        ...fields,
      },
      { transaction: context.transaction },
    );
    trackChange(context, { type: 'staff', id: staff.id });
  });
  return createStaffClient(token);
}
