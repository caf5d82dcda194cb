import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from './findChromium';
import { ROOT_DIRECTORY, SERVER_PORT, SERVER_URL, SMTP_PORT } from './settings';

export const sharedConfig = {
  globalSetup: path.join(__dirname, 'inbox.ts'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `${SERVER_URL}/app/`,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    viewport: { width: 390, height: 844 },
    // A test that reloads offline opts in with `test.use({ serviceWorkers: 'allow' })`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
} satisfies PlaywrightTestConfig;

/** Runs `command` in server/, serving the web build that is in dist/. */
export function createWebServer(
  command: string,
  databaseUrl: string,
): PlaywrightTestConfig['webServer'] {
  return {
    command,
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    url: `${SERVER_URL}/health`,
    timeout: 180_000,
    env: {
      DATABASE_URL: databaseUrl,
      E2E_DATABASE_URL: databaseUrl,
      PORT: String(SERVER_PORT),
      SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
      LOG_LEVEL: 'warn',
      MAIL_FROM: 'pawtally@example.test',
      WEB_DIRECTORY: path.join(ROOT_DIRECTORY, 'dist'),
    },
  };
}
