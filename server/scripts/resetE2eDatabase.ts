// Playwright runs this before it starts the server. It reads a variable of its own, so that
// running it by hand cannot erase the database of DATABASE_URL.
import { prepareTestDatabase } from '../test/support/testDatabase';

async function resetE2eDatabase(): Promise<void> {
  const databaseUrl = process.env.E2E_DATABASE_URL;
  if (!databaseUrl) throw new Error('E2E_DATABASE_URL is not set');
  await prepareTestDatabase(databaseUrl);
}

resetE2eDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
