import { registerAccount, visitor } from '../support/accountFixtures';
import { createClient, expectSuccess } from '../support/testClient';
import { setTime } from '../support/testServer';

it('signs in whatever the case and surrounding spaces of the e-mail address', async () => {
  const { email, password } = await registerAccount();

  const { token } = await expectSuccess(
    visitor.post('/auth/login', { email: ` ${email.toUpperCase()} `, password }),
  );

  expect((await createClient(token).get('/me')).body.user.email).toBe(email);
});

it('answers a wrong password with 401', async () => {
  const { email } = await registerAccount();

  const response = await visitor.post('/auth/login', { email, password: 'wrong horse' });

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
});

it('refuses a second account for one e-mail address', async () => {
  const { name, email, password } = await registerAccount();

  const response = await visitor.post('/auth/register', { name, email, password });

  expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

it('refuses a password that bcrypt would truncate', async () => {
  const response = await visitor.post('/auth/register', {
    name: 'Maya',
    email: 'maya@example.com',
    password: 'é'.repeat(37),
  });

  expect(response.body.message).toBe('password: password must be at most 72 bytes');
});

it('revokes the token at sign-out', async () => {
  const { client } = await registerAccount();

  await expectSuccess(client.post('/auth/logout'));

  expect((await client.get('/me')).status).toBe(401);
});

describe('sessions', () => {
  it.each([
    ['2026-05-14T03:00:00Z', 200],
    ['2026-05-15T03:00:00Z', 401],
  ])('answers a token last used on 16 March at %s with %i', async (instant, expectedStatus) => {
    const { client } = await registerAccount();

    setTime(instant);

    expect((await client.get('/me')).status).toBe(expectedStatus);
  });

  it('signs another device out', async () => {
    const { email, password, client: phone } = await registerAccount({ deviceName: 'Phone' });
    const laptop = createClient(
      (await expectSuccess(visitor.post('/auth/login', { email, password }))).token,
    );
    const { sessions } = await expectSuccess(laptop.get('/me/sessions'));

    await expectSuccess(
      laptop.delete(`/me/sessions/${sessions.find(({ deviceName }) => deviceName === 'Phone').id}`),
    );

    expect((await phone.get('/me')).status).toBe(401);
  });
});

describe('throttling', () => {
  async function failSignIns(email: string, attemptCount: number) {
    for (let index = 0; index < attemptCount; index++) {
      await visitor.post('/auth/login', { email, password: 'wrong horse' });
    }
  }

  it.each([
    [9, 200],
    [10, 429],
  ])(
    'answers the right password after %i failures with %i',
    async (failureCount, expectedStatus) => {
      const { email, password } = await registerAccount();

      await failSignIns(email, failureCount);

      expect((await visitor.post('/auth/login', { email, password })).status).toBe(expectedStatus);
    },
  );

  it('allows sign-in again after 15 minutes', async () => {
    const { email, password } = await registerAccount();
    await failSignIns(email, 10);

    setTime('2026-03-16T03:15:00Z');

    expect((await visitor.post('/auth/login', { email, password })).status).toBe(200);
  });
});
