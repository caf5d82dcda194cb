import { defineConfig } from '@playwright/test';

import { DATABASE_URL } from './e2e/support/settings';
import { createWebServer, sharedConfig } from './e2e/support/sharedConfig';

export default defineConfig({
  ...sharedConfig,
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // Each test creates its own business.
  fullyParallel: true,
  workers: 2,
  webServer: createWebServer(
    'npx tsx scripts/resetE2eDatabase.ts && npx tsx src/index.ts',
    DATABASE_URL,
  ),
});
