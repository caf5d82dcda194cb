import { randomUUID } from 'node:crypto';

import { createClient, expectSuccess } from './testClient';

export const visitor = createClient();

export async function registerAccount(fields: object = {}) {
  const account = {
    name: 'Maya',
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    ...fields,
  };
  const { token } = await expectSuccess(visitor.post('/auth/register', account));
  return { ...account, token, client: createClient(token) };
}
