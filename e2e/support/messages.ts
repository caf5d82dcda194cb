import { test } from '@playwright/test';

import { en } from '@/i18n/en';
import { id } from '@/i18n/id';

/** Returns the catalog of the language that the running screenshot project uses. */
export function getMessages(): typeof en {
  return test.info().project.name.endsWith('-id') ? id : en;
}
