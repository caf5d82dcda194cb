import { registerAccount } from '../support/accountFixtures';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { addBranch, createTestBusiness } from '../support/testBusiness';
import { expectSuccess } from '../support/testClient';
import { getTestDatabaseUrl } from '../support/testDatabase';
import { setTime } from '../support/testServer';

// The first instance is the test server; the second is a separate process on the same database.
let secondInstance: ServerProcess;

beforeEach(async () => {
  setTime(new Date());
  secondInstance = await startServerProcess(getTestDatabaseUrl());
});

afterEach(() => secondInstance.stop());

function pullFromSecondInstance(token: string, query: object = {}) {
  return secondInstance.request.get('/sync').auth(token, { type: 'bearer' }).query(query);
}

it('shares sessions between instances', async () => {
  const { token, email } = await registerAccount();

  const response = await secondInstance.request.get('/me').auth(token, { type: 'bearer' });

  expect(response.body.user.email).toBe(email);
});

it('shares sign-in throttling between instances', async () => {
  const { email, password } = await registerAccount();
  const thirdInstance = await startServerProcess(getTestDatabaseUrl());
  for (let index = 0; index < 10; index++) {
    await thirdInstance.request.post('/auth/login').send({ email, password: 'wrong horse' });
  }
  await thirdInstance.stop();

  const response = await secondInstance.request.post('/auth/login').send({ email, password });

  expect(response.status).toBe(429);
});

it("ends one instance's long poll when the other commits", async () => {
  const business = await createTestBusiness();
  const { cursor } = await expectSuccess(pullFromSecondInstance(business.owner.token));
  const longPoll = expectSuccess(
    pullFromSecondInstance(business.owner.token, { since: cursor, timeoutSeconds: 18 }).timeout(
      10_000,
    ),
  );
  await expectSuccess(pullFromSecondInstance(business.owner.token));

  const branchId = await addBranch(business);

  expect((await longPoll).records).toMatchObject([{ id: branchId }]);
});

it('answers an open long poll before it exits on SIGTERM', async () => {
  const { owner } = await createTestBusiness();
  const { cursor } = await expectSuccess(pullFromSecondInstance(owner.token));
  const longPoll = expectSuccess(
    pullFromSecondInstance(owner.token, { since: cursor, timeoutSeconds: 18 }).timeout(10_000),
  );
  await expectSuccess(pullFromSecondInstance(owner.token));

  const exitCode = await secondInstance.stop('SIGTERM');

  expect([(await longPoll).records, exitCode]).toEqual([[], 0]);
});

it('logs requests without their token, query or body', async () => {
  const { email, password, token } = await registerAccount();
  await secondInstance.request.post('/auth/login').send({ email, password });
  await secondInstance.request.get('/me?search=parvovirus').auth(token, { type: 'bearer' });
  await secondInstance.stop();

  const log = secondInstance.logLines.join('\n');

  expect(log).toContain('/auth/login');
  expect([email, password, token, 'parvovirus'].filter((secret) => log.includes(secret))).toEqual(
    [],
  );
});
