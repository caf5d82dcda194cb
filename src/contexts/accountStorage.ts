import { deriveId } from '@domain/ids';

import type { Account } from '@/api/account';
import { storage } from '@/platform/storage';
import { tokenStore } from '@/platform/tokenStore';
import { readJson, writeJson } from '@/sync/jsonStorage';

const PROFILE_KEY = 'profile';

/** The account without its token, which only the token store may hold. */
interface StoredProfile extends Omit<Account, 'token'> {
  tokenHash: string;
}

/** Returns the account of `token` as it was last seen, so that the app can start offline. */
export async function readStoredAccount(token: string): Promise<Account | null> {
  const profile = await readJson<StoredProfile>(storage, PROFILE_KEY);
  if (profile?.tokenHash !== deriveId(token)) return null;
  return { token, user: profile.user, membership: profile.membership };
}

export async function storeAccount({ token, user, membership }: Account): Promise<void> {
  await writeJson(storage, PROFILE_KEY, { user, membership, tokenHash: deriveId(token) });
  await tokenStore.set(token);
}

export async function removeStoredAccount(token: string): Promise<void> {
  // Another tab may have signed someone else in since.
  if ((await tokenStore.get()) !== token) return;
  await tokenStore.remove();
  await storage.remove(PROFILE_KEY);
}
