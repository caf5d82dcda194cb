import { test as baseTest } from '@playwright/test';

import type { Role } from '@domain/enums';

import demoLogins from '../../dev/demoLogins.json';
import { logIn } from './api';
import { signIn } from './signIn';

interface DemoFixtures {
  /** Opens the app at `path`, which is relative to /app/, as the demo business's `role`. */
  signInAs: (role: Role, path?: string) => Promise<void>;
}

export const test = baseTest.extend<DemoFixtures>({
  signInAs: ({ page }, provideFixture) =>
    provideFixture(async (role, path) => {
      const demoLogin = demoLogins.find((login) => login.role === role);
      if (!demoLogin) {
        throw new Error(`dev/demoLogins.json has no login with role ${role}`);
      }
      // Staff of several branches are asked to choose one on a new device.
      await page.addLocatorHandler(
        page.getByRole('button', { name: /^Kemang Jl\./ }),
        (branchButton) => branchButton.click(),
        { times: 1 },
      );
      await signIn(page, await logIn(demoLogin.email, demoLogin.password), path);
    }),
});

export { expect } from '@playwright/test';
