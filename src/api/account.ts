import type { LoginInput, PasswordResetInput, RegisterInput } from '@domain/accountInputs';

import { getDeviceName } from '@/platform/deviceName';

import { createApiClient, readData, type ApiConnection } from './client';
import type { User } from './types';

type Server = Omit<ApiConnection, 'token'>;

export interface Account {
  token: string;
  user: User;
  /** Null until the user creates or joins a business. */
  membership: { businessId: string; staffId: string } | null;
}

export async function fetchAccount(server: Server, token: string): Promise<Account> {
  const api = createApiClient({ ...server, token });
  const { user, businessId, staff } = await readData(api.GET('/me'));
  const membership = businessId && staff ? { businessId, staffId: staff.id } : null;
  return { token, user, membership };
}

export async function logIn(server: Server, input: LoginInput): Promise<Account> {
  const api = createApiClient({ ...server, token: null });
  const body = { ...input, deviceName: getDeviceName() };
  const { token } = await readData(api.POST('/auth/login', { body }));
  return fetchAccount(server, token);
}

export async function registerAccount(server: Server, input: RegisterInput): Promise<Account> {
  const api = createApiClient({ ...server, token: null });
  const body = { ...input, deviceName: getDeviceName() };
  const { token } = await readData(api.POST('/auth/register', { body }));
  return fetchAccount(server, token);
}

export async function logOut(server: Server, token: string): Promise<void> {
  await createApiClient({ ...server, token }).POST('/auth/logout');
}

export async function requestPasswordReset(server: Server, email: string): Promise<void> {
  const api = createApiClient({ ...server, token: null });
  await api.POST('/auth/password-reset', { body: { email } });
}

export async function resetPassword(server: Server, body: PasswordResetInput): Promise<void> {
  const api = createApiClient({ ...server, token: null });
  await api.POST('/auth/password-reset/confirm', { body });
}
