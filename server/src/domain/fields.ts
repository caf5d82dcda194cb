import { z } from 'zod';

import { isTimeZone } from './dates';
import { ValidationError } from './errors';
import { LIMITS } from './limits';
import { countDecimals } from './money';

// The rules for each kind of input, shared by the app's forms and the server's schemas.
// A custom check names itself in `params.rule`, which the app words for users.

// PostgreSQL cannot store NUL or an unpaired surrogate in text or JSONB.
const UNSTORABLE_CHARACTER =
  /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

const SUPPORTED_YEAR_ISSUE = {
  message: 'year must be from 1900 to 2199',
  params: { rule: 'year' },
};

export function createTextField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, {
      message: 'text must not contain NUL or an unpaired surrogate',
      params: { rule: 'text' },
    });
}

export function createDecimalField(maxDecimals: number): z.ZodNumber {
  return z.number().refine((value) => countDecimals(value) <= maxDecimals, {
    message: `number must have at most ${maxDecimals} decimals`,
    params: { rule: 'decimals', maxDecimals },
  });
}

export const idField = z.guid().toLowerCase();
/** May be empty. */
export const shortTextField = createTextField(LIMITS.nameLength);
export const nameField = shortTextField.min(1);
export const noteField = createTextField(LIMITS.noteLength);
export const emailField = shortTextField.toLowerCase().check(z.email());
export const amountField = z.int().min(0).max(LIMITS.amount);
export const qtyField = createDecimalField(3).positive().max(LIMITS.qty);
export const percentField = createDecimalField(3).min(0).max(100);
export const dateField = z.iso.date().refine(hasSupportedYear, SUPPORTED_YEAR_ISSUE);
export const instantField = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, SUPPORTED_YEAR_ISSUE);
export const timeOfDayField = z.iso.time({ precision: -1 });
export const wallClockTimeField = z.iso
  .datetime({ local: true, precision: -1 })
  .length('yyyy-MM-ddTHH:mm'.length)
  .refine(hasSupportedYear, SUPPORTED_YEAR_ISSUE);
export const timeZoneField = nameField.refine(isTimeZone, {
  message: 'timeZone must be an IANA time zone',
  params: { rule: 'timeZone' },
});

/** Parses `input`, or throws a ValidationError that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, 10)
    .map((issue) => ({ field: issue.path.join('.') || 'body', message: issue.message }));
  const message = issues.map((issue) => `${issue.field}: ${issue.message}`).join('; ');
  throw new ValidationError('invalid_input', message, { issues });
}
