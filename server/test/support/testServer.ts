import { once } from 'node:events';
import { createServer } from 'node:http';

import { pino } from 'pino';

import { createApp } from '../../src/app';
import { ChangeListener } from '../../src/database/changeListener';
import { createDatabase } from '../../src/database/connection';
import type { AppContext } from '../../src/services/context';
import type { MailMessage } from '../../src/services/mail/mailer';
import { getTestDatabaseUrl } from './testDatabase';

// Importing this file starts a server for the test file. Test files share one database and are
// kept apart by giving each test its own business.

/** Monday 16 March 2026, 10:00 in Jakarta. */
const START_TIME = '2026-03-16T03:00:00Z';

let currentTime = new Date(START_TIME);

export function setTime(instant: string | Date) {
  currentTime = new Date(instant);
}

export const sentMail: MailMessage[] = [];

const logger = pino({ level: 'error' }, process.stderr);

export const appContext: AppContext = {
  database: createDatabase(getTestDatabaseUrl()),
  changeListener: new ChangeListener(getTestDatabaseUrl(), logger),
  mailer: { send: async (message) => void sentMail.push(message) },
  clock: { now: () => currentTime },
  logger,
};

export const httpServer = createServer(createApp(appContext));

beforeAll(async () => {
  await appContext.changeListener.connect();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => setTime(START_TIME));

afterAll(async () => {
  httpServer.close();
  await appContext.changeListener.close();
  await appContext.database.close();
});

/** Returns the code in the latest e-mail to `address`. */
export function readMailedCode(address: string) {
  const message = sentMail.filter(({ to }) => to === address).at(-1);
  return /^Code: (\w+)$/m.exec(message?.text ?? '')?.[1];
}
