import { once } from 'node:events';
import path from 'node:path';

import dotenv from 'dotenv';

import { createApp } from '../src/app';
import { createLogger } from '../src/config/logger';
import { ChangeListener } from '../src/database/changeListener';
import { createDatabase } from '../src/database/connection';
import { createMigrator } from '../src/database/migrator';
import { runCommand } from '../src/runCommand';
import type { AppContext } from '../src/services/context';
import { consoleMailer } from './consoleMailer';
import { seedDemoBusiness } from './demo/seedDemoBusiness';
import { createDatabaseIfMissing } from './localDatabase';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/pawtally';
const DEFAULT_PORT = '4000';

async function startDevServer(): Promise<void> {
  dotenv.config({ path: path.join(__dirname, '..', '..', '.env'), quiet: true });
  const { DATABASE_URL = DEFAULT_DATABASE_URL, PORT = DEFAULT_PORT, WEB_DIRECTORY } = process.env;

  await createDatabaseIfMissing(DATABASE_URL);
  const database = createDatabase(DATABASE_URL);
  await createMigrator(database).up();

  const logger = createLogger('warn');
  const changeListener = new ChangeListener(DATABASE_URL, logger);
  await changeListener.connect();
  const context: AppContext = {
    database,
    changeListener,
    logger,
    mailer: consoleMailer,
    clock: { now: () => new Date() },
  };
  await seedDemoBusiness(context);

  await once(createApp(context, { webDirectory: WEB_DIRECTORY }).listen(Number(PORT)), 'listening');
  console.log(`Pawtally API: http://localhost:${PORT}`);
}

runCommand(startDevServer);
