import type { KeyValueStorage } from '@/platform/types';

import { readJson, readManyJson, writeJson } from './jsonStorage';
import { SALE_COUNTER_PREFIX } from './storageKeys';

// Storage has no transactions. So a counter value is reserved for a mutation's key before the
// mutation is written, and counts as used only if that key exists. An interruption between the two
// writes then neither reuses a number nor skips one. Callers hold the queue's lock.

interface Reservation {
  counter: number;
  mutationKey: string;
}

export async function getNextCounter(
  storage: KeyValueStorage,
  counterKey: string,
): Promise<number> {
  const reservation = await readJson<Reservation>(storage, counterKey);
  if (!reservation) return 1;
  const isUsed = (await storage.get(reservation.mutationKey)) !== null;
  return isUsed ? reservation.counter + 1 : reservation.counter;
}

export function reserveCounter(
  storage: KeyValueStorage,
  counterKey: string,
  reservation: Reservation,
): Promise<void> {
  return writeJson(storage, counterKey, reservation);
}

/** The mutations under these keys must stay stored, or their numbers would be issued again. */
export async function listReservedKeys(storage: KeyValueStorage): Promise<string[]> {
  const counterKeys = await storage.listKeys(SALE_COUNTER_PREFIX);
  const reservations = await readManyJson<Reservation>(storage, counterKeys);
  return reservations.map(({ mutationKey }) => mutationKey);
}
