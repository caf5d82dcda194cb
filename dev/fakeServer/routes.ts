import { businessInput, loginInput, registerInput } from '@domain/accountInputs';
import { idField, parseInput } from '@domain/fields';
import { LIMITS } from '@domain/limits';
import { mutationEnvelope } from '@domain/mutations';
import { z } from 'zod';

import type { Clock } from '@/platform/clock';

import { createBusiness, findStaff, getMembership, type FakeAccounts } from './FakeAccounts';
import type { FakeBusiness } from './FakeBusiness';

export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  token: string;
  signal: AbortSignal | undefined;
}

/** Keys are like `POST /sales/:id/void`. A route returns a body or a Response, or throws an ApiError. */
export type FakeRoutes = Record<string, (request: FakeRequest) => unknown>;

const pushBody = z.object({
  deviceId: idField,
  mutations: z.array(mutationEnvelope).max(LIMITS.mutationsPerPush),
});

export function createJsonResponse(body: unknown, status: number): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

function waitForChange(business: FakeBusiness, request: FakeRequest, clock: Clock): Promise<void> {
  return new Promise((resolve) => {
    const finishWait = (): void => {
      cancelTimeout();
      business.changeListeners.delete(finishWait);
      resolve();
    };
    const cancelTimeout = clock.startTimer(
      finishWait,
      Number(request.query.timeoutSeconds) * 1_000,
    );
    business.changeListeners.add(finishWait);
    request.signal?.addEventListener('abort', finishWait);
  });
}

export function createRoutes(accounts: FakeAccounts, clock: Clock): FakeRoutes {
  const getNow = (): Date => new Date(clock.now());

  return {
    'POST /auth/register': ({ body }) => ({
      token: accounts.registerUser(parseInput(registerInput, body)),
    }),

    'POST /auth/login': ({ body }) => ({ token: accounts.logIn(parseInput(loginInput, body)) }),

    'POST /auth/logout': ({ token }) => accounts.logOut(token),

    'GET /me': ({ token }) => {
      const user = accounts.getActiveUser(token);
      return {
        user: { id: user.id, name: user.name, email: user.email },
        businessId: user.membership?.business.id ?? null,
        staff: findStaff(user) ?? null,
      };
    },

    'POST /businesses': ({ token, body }) =>
      createBusiness(accounts.getActiveUser(token), parseInput(businessInput, body), getNow()),

    'POST /devices': ({ token }) =>
      getMembership(accounts.getActiveUser(token)).business.registerDevice(),

    'PUT /photos/:id': ({ token }) => void accounts.getActiveUser(token),

    'GET /sync': async (request) => {
      const { since, timeoutSeconds } = request.query;
      const { business, staff } = getMembership(accounts.getActiveUser(request.token));
      const page = business.pullChanges(staff, since, getNow());
      if (page.cursor !== since || !Number(timeoutSeconds)) return page;

      await waitForChange(business, request, clock);
      const currentStaff = getMembership(accounts.getActiveUser(request.token)).staff;
      return business.pullChanges(currentStaff, since, getNow());
    },

    'POST /sync': ({ token, body }) => {
      const { business, staff } = getMembership(accounts.getUser(token));
      const { deviceId, mutations } = parseInput(pushBody, body);
      const response = business.pushMutations(staff, deviceId, mutations, getNow());
      return createJsonResponse(
        response,
        response.results.find(({ error }) => error)?.status ?? 200,
      );
    },
  };
}
