import { once } from 'node:events';

import { createApp } from './app';
import { readServerEnvironment } from './config/environment';
import { createLogger } from './config/logger';
import { ChangeListener } from './database/changeListener';
import { createDatabase } from './database/connection';
import { assertNoPendingMigrations } from './database/migrator';
import { shutDownServer } from './http/shutdown';
import { runCommand } from './runCommand';
import type { AppContext } from './services/context';
import { createSmtpMailer } from './services/mail/mailer';

async function runServer(): Promise<void> {
  const environment = readServerEnvironment();
  const database = createDatabase(environment.DATABASE_URL);
  await assertNoPendingMigrations(database);

  const logger = createLogger(environment.LOG_LEVEL);
  const context: AppContext = {
    database,
    logger,
    changeListener: new ChangeListener(environment.DATABASE_URL, logger),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    clock: { now: () => new Date() },
  };
  await context.changeListener.connect();

  const app = createApp(context, {
    webDirectory: environment.WEB_DIRECTORY,
    proxyCount: environment.PROXY_COUNT,
  });
  const server = app.listen(environment.PORT);
  await once(server, 'listening');
  logger.info({ port: environment.PORT }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await shutDownServer(server, context);
  logger.info('stopped');
}

runCommand(runServer);
