// Renders every icon from assets/logo.svg. Run `npm run icons` after changing the logo.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium';

const GRADIENT = 'linear-gradient(150deg, #8355DB, #6537C0 45%, #3F1B94)';

// `logoScale` is the logo's share of the side. Launchers crop adaptive and maskable icons.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, logoScale: 0.66, background: GRADIENT },
  { path: 'assets/adaptive-icon.png', size: 1024, logoScale: 0.48, background: 'none' },
  { path: 'assets/splash-icon.png', size: 1024, logoScale: 0.6, background: 'none' },
  { path: 'assets/favicon.png', size: 96, logoScale: 0.8, background: GRADIENT, radius: '22%' },
  { path: 'public/icon-192.png', size: 192, logoScale: 0.62, background: GRADIENT },
  { path: 'public/icon-512.png', size: 512, logoScale: 0.62, background: GRADIENT },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (const { path, size, logoScale, background, radius = '0' } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { display: grid; place-items: center; height: 100vh }
        svg { width: ${logoScale * 100}% }
      </style>
      <div style="background: ${background}; border-radius: ${radius}">${logo}</div>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
