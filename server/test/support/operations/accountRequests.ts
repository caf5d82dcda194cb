import { randomUUID } from 'node:crypto';

import bcrypt from 'bcrypt';

import { Session } from '../../../src/models/Session';
import { User } from '../../../src/models/User';
import { createSession } from '../../../src/services/account/sessionService';
import { visitor } from '../accountFixtures';
import { createTestBusiness, createTestUser } from '../testBusiness';
import { expectSuccess } from '../testClient';
import { appContext, readMailedCode } from '../testServer';
import type { Caller, RequestBuilders } from './requestTypes';

const password = 'correct horse';
/** At bcrypt's lowest cost, so that it verifies quickly. */
const passwordHash = bcrypt.hashSync(password, 4);

async function findOrCreateUser({ userId }: Caller) {
  return userId ? User.findByPk(userId) : (await createTestUser()).user;
}

async function setPassword(caller: Caller) {
  return (await findOrCreateUser(caller)).update({ passwordHash });
}

export const accountRequests: RequestBuilders = {
  'GET /health': () => ({}),
  'POST /auth/register': () => ({
    body: { name: 'Maya', email: `${randomUUID()}@example.com`, password },
  }),
  'POST /auth/login': async () => ({ body: { email: (await setPassword({})).email, password } }),
  'POST /auth/logout': async (_, { userId }) => ({
    token: userId && (await createSession(appContext, userId)),
  }),
  'POST /auth/password-reset': async () => ({
    body: { email: (await createTestUser()).user.email },
  }),
  async 'POST /auth/password-reset/confirm'() {
    const { email } = (await createTestUser()).user;
    await expectSuccess(visitor.post('/auth/password-reset', { email }));
    return { body: { email, code: readMailedCode(email), password } };
  },
  'GET /me': () => ({}),
  async 'POST /me/password'(_, caller) {
    await setPassword(caller);
    return { body: { currentPassword: password, password: 'battery staple' } };
  },
  'GET /me/sessions': () => ({}),
  async 'DELETE /me/sessions/{id}'(_, caller) {
    const deviceName = randomUUID();
    await createSession(appContext, (await findOrCreateUser(caller)).id, deviceName);
    return { params: { id: (await Session.findOne({ where: { deviceName } })).id } };
  },
  'POST /businesses': () => ({
    body: {
      name: 'Paws',
      currency: 'USD',
      taxRate: 8.25,
      pricesIncludeTax: false,
      branch: { name: 'Main', code: 'MN', timeZone: 'America/Chicago' },
    },
  }),
  async 'POST /invites/accept'(_, caller) {
    const { email } = await findOrCreateUser(caller);
    const { owner } = await createTestBusiness();
    await expectSuccess(owner.post('/invites', { email, role: 'owner', branchIds: [] }));
    return { body: { code: readMailedCode(email) } };
  },
};
