import 'dotenv/config';

import { pino } from 'pino';

import { createApp } from './app';
import { readServerEnvironment } from './config/environment';
import { ChangeListener } from './database/changeListener';
import { createDatabase } from './database/connection';
import { createSmtpMailer } from './services/mail/mailer';

async function startServer(): Promise<void> {
  const environment = readServerEnvironment();
  const logger = pino();
  const database = createDatabase(environment.DATABASE_URL);
  const changeListener = new ChangeListener(environment.DATABASE_URL, logger);
  await changeListener.connect();

  const mailer = createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM);
  const app = createApp(
    { database, changeListener, mailer, logger, clock: { now: () => new Date() } },
    { webDirectory: environment.WEB_DIRECTORY },
  );
  app.listen(environment.PORT, () => logger.info({ port: environment.PORT }, 'listening'));
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
