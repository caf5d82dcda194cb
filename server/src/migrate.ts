import { readDatabaseEnvironment } from './config/environment';
import { createDatabase } from './database/connection';
import { createMigrator } from './database/migrator';
import { runCommand } from './runCommand';

async function runMigrations(): Promise<void> {
  const database = createDatabase(readDatabaseEnvironment().DATABASE_URL);
  const appliedMigrations = await createMigrator(database).up();
  console.log(`Applied ${appliedMigrations.length} migrations.`);
  await database.close();
}

runCommand(runMigrations);
