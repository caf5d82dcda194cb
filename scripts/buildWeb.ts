// Exports the web app to dist/. With --quick it skips minification and the service worker.
import { execSync } from 'node:child_process';

const BASE_URL = '/app';
const OUTPUT_DIRECTORY = 'dist';

function exportWebApp(extraOptions: string): void {
  execSync(`expo export --platform web --output-dir ${OUTPUT_DIRECTORY} ${extraOptions}`, {
    stdio: 'inherit',
    env: { ...process.env, WEB_BASE_URL: BASE_URL, EXPO_OFFLINE: '1' },
  });
}

async function generateServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { count, size, warnings } = await generateSW({
    swDest: `${OUTPUT_DIRECTORY}/sw.js`,
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores node_modules, and Expo exports fonts to assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: `${BASE_URL}/index.html`,
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(`The service worker's precache is incomplete: ${warnings.join('; ')}`);
  }
  console.log(`The service worker precaches ${count} files (${size} bytes).`);
}

if (process.argv.includes('--quick')) {
  exportWebApp('--no-minify');
} else {
  exportWebApp('');
  void generateServiceWorker();
}
