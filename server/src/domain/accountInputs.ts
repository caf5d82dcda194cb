import { z } from 'zod';

import {
  amountField,
  createTextField,
  emailField,
  isStorableText,
  nameField,
  percentField,
  timeZoneField,
} from './fields';

// bcrypt ignores everything after 72 bytes, so a longer password is refused, not truncated.
const MAX_PASSWORD_BYTES = 72;

export const newPasswordField = z
  .string()
  .min(8)
  .refine(isStorableText, { message: 'password must not contain NUL', params: { rule: 'text' } })
  .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES, {
    message: `password must be at most ${MAX_PASSWORD_BYTES} bytes`,
    params: { rule: 'passwordLength' },
  });

export const registerInput = z.object({
  name: nameField,
  email: emailField,
  password: newPasswordField,
});
export type RegisterInput = z.infer<typeof registerInput>;

export const loginInput = z.object({ email: emailField, password: z.string().min(1).max(1_000) });
export type LoginInput = z.infer<typeof loginInput>;

export const branchInput = z.object({
  name: nameField,
  /** Starts every sale number of the branch. */
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{1,8}$/),
  timeZone: timeZoneField,
  address: createTextField(1_000).optional(),
});
export type BranchInput = z.infer<typeof branchInput>;

export const businessInput = z.object({
  name: nameField,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  taxRate: percentField,
  pricesIncludeTax: z.boolean(),
  roundingIncrement: amountField.min(1).optional(),
  branch: branchInput,
});
export type BusinessInput = z.infer<typeof businessInput>;
