import { readDatabaseEnvironment } from './config/environment';
import { createDatabase } from './database/connection';
import { runCommand } from './runCommand';

/** A new epoch makes every device replace its local copy and resend its recent writes. */
async function finishRestore(): Promise<void> {
  const database = createDatabase(readDatabaseEnvironment().DATABASE_URL);
  await database.query('UPDATE database_epoch SET epoch = gen_random_uuid()');
  // A dump holds no planner statistics or visibility map, and reports depend on both.
  await database.query('VACUUM ANALYZE');
  console.log('The restored database is ready.');
  await database.close();
}

runCommand(finishRestore);
