import { Business } from '../../src/models/Business';
import { authenticate, toStaffContext } from '../../src/services/account/authentication';
import { runWriteTransaction } from '../../src/services/transactions';
import { createTestBusiness } from '../support/testBusiness';
import { appContext } from '../support/testServer';

it('answers a read while more writes wait for a lock than the pool has connections', async () => {
  const { owner } = await createTestBusiness();
  const context = toStaffContext(await authenticate(appContext, owner.token));
  const transaction = await appContext.database.transaction();
  await Business.findByPk(context.actor.businessId, { transaction, lock: true });
  const writes = Array.from({ length: 40 }, () => runWriteTransaction(context, async () => {}));

  const response = await owner.get('/me');

  await transaction.commit();
  await Promise.all(writes);
  expect(response.status).toBe(200);
});
