import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  bookGroomer,
  connectGroomer,
  createApi,
  createCustomerMutation,
  createMutation,
  createOwner,
  registerUser,
  TARGETS,
} from './support/contractTargets';

// The same tests run against the real server and the fake one that screen tests use.
for (const target of TARGETS) {
  test.describe(target.name, () => {
    test('refuses a wrong password', async () => {
      const { email } = await registerUser(target);

      const login = createApi(target, null).POST('/auth/login', {
        body: { email, password: 'wrong' },
      });

      await expect(login).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    test('refuses a second account with the same e-mail', async () => {
      const { email, password } = await registerUser(target);

      const body = { name: 'Other', email, password };

      await expect(createApi(target, null).POST('/auth/register', { body })).rejects.toMatchObject({
        status: 409,
        code: 'email_taken',
      });
    });

    test('ends the session at logout', async () => {
      const { api } = await registerUser(target);

      await api.POST('/auth/logout');

      await expect(api.GET('/me')).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
    });

    test('makes the creator of a business its Owner', async () => {
      const owner = await createOwner(target);

      expect(await owner.pullRecords('staff')).toMatchObject([{ name: 'Olivia', role: 'owner' }]);
    });

    test('sends only what changed after the cursor', async () => {
      const owner = await createOwner(target);
      const { cursor } = await owner.pull();
      await owner.push(createCustomerMutation('Dewi'));

      const page = await owner.pull(cursor);

      expect(page).toMatchObject({
        hasMore: false,
        requiresReset: false,
        records: [{ type: 'customer', data: { name: 'Dewi' } }],
      });
    });

    test('ends a long poll at a change', async () => {
      const owner = await createOwner(target);
      const longPoll = owner.pull((await owner.pull()).cursor, 15);

      const { version } = await owner.push(createCustomerMutation('Dewi'));

      expect(await longPoll).toMatchObject({ version, records: [{ type: 'customer' }] });
    });

    test('accepts a replay and changes nothing', async () => {
      const owner = await createOwner(target);
      const mutation = createCustomerMutation('Dewi');
      const { version } = await owner.push(mutation);

      const replay = await owner.push(mutation);

      expect(replay).toEqual({ version, results: [{ id: mutation.id, status: 200 }] });
    });

    test('stops at the first rejection and keeps what came before', async () => {
      const owner = await createOwner(target);

      const push = owner.push(
        createCustomerMutation('Dewi'),
        createCustomerMutation(''),
        createCustomerMutation('Budi'),
      );

      await expect(push).rejects.toMatchObject({
        status: 422,
        body: { results: [{ status: 200 }, { status: 422 }] },
      });
      expect(await owner.pullRecords('customer')).toMatchObject([{ name: 'Dewi' }]);
    });

    test('answers 404 for a device that it does not know', async () => {
      const { api } = await createOwner(target);

      const push = api.POST('/sync', { body: { deviceId: randomUUID(), mutations: [] } });

      await expect(push).rejects.toMatchObject({ status: 404, code: 'unknown_device' });
    });

    test('answers 403 for a mutation outside the role', async () => {
      const owner = await createOwner(target);
      const groomer = await connectGroomer(target, owner);

      await expect(groomer.push(createCustomerMutation('Dewi'))).rejects.toMatchObject({
        status: 403,
        code: 'permission_denied',
      });
    });

    test('keeps a rejected offline mutation for the Owner', async () => {
      const owner = await createOwner(target);
      const groomer = await connectGroomer(target, owner);
      const mutation = { ...createCustomerMutation('Dewi'), offlineCreated: true };

      await Promise.allSettled([groomer.push(mutation)]);

      expect(await owner.pullRecords('rejectedMutation')).toMatchObject([
        { id: mutation.id, status: 'pending' },
      ]);
    });

    test('answers 409 for a conflicting booking', async () => {
      const owner = await createOwner(target);
      const booking = await bookGroomer(target, owner);

      await expect(owner.push(createMutation('booking.create', booking))).rejects.toMatchObject({
        status: 409,
        code: 'booking_conflict',
      });
    });

    test('keeps and flags a conflicting booking that was saved offline', async () => {
      const owner = await createOwner(target);
      const booking = await bookGroomer(target, owner);

      await owner.push(createMutation('booking.create', booking, true));

      expect(await owner.pullRecords('booking')).toMatchObject([
        { hasConflict: true },
        { hasConflict: true },
      ]);
    });
  });
}
