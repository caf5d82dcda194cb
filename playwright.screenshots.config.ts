import { defineConfig } from '@playwright/test';

import { DATABASE_URL } from './e2e/support/settings';
import { createWebServer, sharedConfig } from './e2e/support/sharedConfig';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1366, height: 800 },
];
const LOCALES = { en: 'en-US', id: 'id-ID' };

const demoDatabaseUrl = new URL(DATABASE_URL);
demoDatabaseUrl.pathname += '_demo';

// The dev entry seeds an empty database. KEEP_DEMO_DATABASE=1 reuses the last run's.
const serverCommand = process.env.KEEP_DEMO_DATABASE
  ? 'npx tsx dev/index.ts'
  : 'npx tsx scripts/resetE2eDatabase.ts && npx tsx dev/index.ts';

export default defineConfig({
  ...sharedConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.screens.ts',
  // All projects share the demo business.
  workers: 1,
  timeout: 180_000,
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    VIEWPORTS.map((viewport) => ({
      name: `${viewport.width}-${language}`,
      use: { viewport, locale, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ),
  webServer: createWebServer(serverCommand, demoDatabaseUrl.href),
});
