import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import supertest from 'supertest';

// These helpers run the output of `npm run build` under plain node, as production does.

const BUILD_DIRECTORY = path.join(__dirname, '..', '..', 'dist');

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await promisify(server.close).call(server);
  return port;
}

/** No test that starts a process sends mail, so nothing listens at its SMTP_URL. */
export async function buildEnvironment(databaseUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    PORT: String(await findFreePort()),
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'pawtally@example.com',
  };
}

/** Runs a built entry point to its end. Rejects with `code` and `stderr` when it fails. */
export function runEntryPoint(fileName: string, environment: Record<string, string>) {
  return promisify(execFile)(process.execPath, [fileName], {
    cwd: BUILD_DIRECTORY,
    env: environment,
  });
}

export async function startServerProcess(
  databaseUrl: string,
  overrides: Record<string, string> = {},
) {
  const environment = { ...(await buildEnvironment(databaseUrl)), ...overrides };
  const child = spawn(process.execPath, ['index.js'], {
    cwd: BUILD_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');

  const logLines: string[] = [];
  const logReader = createInterface(child.stdout).on('line', (line) => logLines.push(line));
  await Promise.race([once(logReader, 'line'), exited]);

  const url = `http://127.0.0.1:${environment.PORT}`;
  return {
    url,
    logLines,
    request: supertest(url),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
