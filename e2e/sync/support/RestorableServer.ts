import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';

import { DATABASE_URL, ROOT_DIRECTORY, SERVER_PORT, SMTP_PORT } from '../../support/settings';

const PORT = SERVER_PORT + 2;
const START_TIMEOUT_MS = 120_000;

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_restore';

const processOptions = {
  cwd: path.join(ROOT_DIRECTORY, 'server'),
  env: {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    E2E_DATABASE_URL: databaseUrl.href,
    PORT: String(PORT),
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    MAIL_FROM: 'pawtally@example.test',
  },
};

function runScript(script: string): void {
  execFileSync(process.execPath, ['--import', 'tsx', script], processOptions);
}

/** A server with a database of its own, which a test can replace without disturbing the others. */
export class RestorableServer {
  readonly url = `http://127.0.0.1:${PORT}`;
  private serverProcess: ChildProcess | null = null;

  async startEmpty(): Promise<void> {
    runScript('scripts/resetE2eDatabase.ts');
    await this.start();
  }

  createBackup(): Buffer {
    return execFileSync('pg_dump', ['--format=custom', databaseUrl.href]);
  }

  async restoreBackup(backup: Buffer): Promise<void> {
    await this.stop();
    execFileSync('pg_restore', ['--clean', '--dbname', databaseUrl.href], { input: backup });
    runScript('src/finishRestore.ts');
    await this.start();
  }

  async stop(): Promise<void> {
    if (this.serverProcess?.kill()) await once(this.serverProcess, 'exit');
  }

  private async start(): Promise<void> {
    this.serverProcess = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
      ...processOptions,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await expect(() => fetch(`${this.url}/health`)).toPass({ timeout: START_TIMEOUT_MS });
  }
}
