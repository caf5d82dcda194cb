import { getTestDatabaseUrl, prepareTestDatabase } from './testDatabase';

export default async function setUpTestDatabase() {
  await prepareTestDatabase(getTestDatabaseUrl());
}
