import path from 'node:path';

import dotenv from 'dotenv';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/localDatabase';
import { createDatabase } from '../../src/database/connection';
import { createMigrator } from '../../src/database/migrator';

dotenv.config({ path: path.join(__dirname, '..', '..', '..', '.env'), quiet: true });

/** `TEST_DATABASE_URL`, or else the database `pawtally_test` on the server of `DATABASE_URL`. */
export function getTestDatabaseUrl(): string {
  const serverUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';
  return process.env.TEST_DATABASE_URL ?? new URL('/pawtally_test', serverUrl).href;
}

/** Replaces the database at `databaseUrl` with an empty, migrated one. */
export async function prepareTestDatabase(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase(databaseUrl);
  await createMigrator(database).up();
  await database.close();
}
