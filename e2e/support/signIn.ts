import type { Page } from '@playwright/test';

/** Opens the app at `path`, which is relative to /app/, with the session of `user`. */
export async function signIn(page: Page, user: { token: string }, path = ''): Promise<void> {
  // A static file gives access to the origin's storage without starting the app.
  await page.goto('icon-192.png');
  await page.evaluate((token) => localStorage.setItem('pawtally.sessionToken', token), user.token);
  await page.goto(`./${path}`);
}
