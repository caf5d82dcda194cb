import type { Server } from 'node:http';
import { promisify } from 'node:util';

import type { AppContext } from '../services/context';

const GRACE_PERIOD_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, lets running requests finish, then closes the database. */
export async function shutDownServer(
  server: Server,
  { changeListener, database }: AppContext,
): Promise<void> {
  const serverClosed = promisify(server.close).call(server);
  // A keep-alive connection stays open after its last answer unless it is closed here.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const graceTimer = setTimeout(() => server.closeAllConnections(), GRACE_PERIOD_MS);

  await changeListener.close();
  await serverClosed;
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
  await database.close();
}
