import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { z } from 'zod';

import { useFormat, type Format } from './FormatProvider';
import { i18n } from './i18n';

const codedErrorSchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).catch({}),
});

// These let an error's wording format its details: `{{total, money}}`, `{{start, dateTime}}`.
for (const name of ['money', 'quantity', 'date', 'time', 'dateTime'] as const) {
  i18n.services.formatter?.add(name, (value, _language, options: { appFormat: Format }) =>
    options.appFormat[name](value),
  );
}

/** Returns the wording of `errors.<code>`, or null if the catalog has none. */
export function translateErrorCode(code: string, values: Record<string, unknown>): string | null {
  const key = `errors.${code}`;
  return i18n.exists(key) ? i18n.t(key as ParseKeys, { replace: values }) : null;
}

/** Returns a function that words any thrown value for users, from its `code` and `details`. */
export function useErrorMessage(): (error: unknown) => string {
  const appFormat = useFormat();

  return useCallback(
    (error) => {
      const { data } = codedErrorSchema.safeParse(error);
      const message = data && translateErrorCode(data.code, { ...data.details, appFormat });
      return message ?? i18n.t('errors.unknown');
    },
    [appFormat],
  );
}
