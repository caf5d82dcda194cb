import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from './storage';
import { StorageFullError } from './StorageFullError';

beforeEach(() => AsyncStorage.clear());

it('lists the keys of one prefix in ascending order', async () => {
  await storage.set('queue:2', 'second');
  await storage.set('copy:1', 'other');
  await storage.set('queue:1', 'first');

  expect(await storage.listKeys('queue:')).toEqual(['queue:1', 'queue:2']);
});

it('returns null in the position of a missing key', async () => {
  await storage.set('present', 'value');

  expect(await storage.getMany(['missing', 'present'])).toEqual([null, 'value']);
});

it.each([
  'database or disk is full (code 13 SQLITE_FULL)',
  'Failed to write value.Error Domain=NSCocoaErrorDomain Code=640',
])('reports "%s" as full storage', async (message) => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error(message));

  await expect(storage.set('key', 'value')).rejects.toBeInstanceOf(StorageFullError);
});

it('passes on any other write error', async () => {
  const error = new Error('database is locked');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error);

  await expect(storage.set('key', 'value')).rejects.toBe(error);
});
