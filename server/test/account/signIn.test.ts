import { randomUUID } from 'node:crypto';

import { createClient, expectSuccess } from '../support/testClient';

const visitor = createClient();

async function registerAccount() {
  const account = { name: 'Maya', email: `${randomUUID()}@example.com`, password: 'correct horse' };
  const { token } = await expectSuccess(visitor.post('/auth/register', account));
  return { ...account, token };
}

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
  const account = await registerAccount();

  const response = await visitor.post('/auth/register', account);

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
  const client = createClient((await registerAccount()).token);

  await expectSuccess(client.post('/auth/logout'));

  expect((await client.get('/me')).status).toBe(401);
});
