import { z } from 'zod';

import {
  amountField,
  createTextField,
  emailField,
  isStorableText,
  nameField,
  percentField,
  shortTextField,
  timeZoneField,
} from './fields';

// bcrypt ignores everything after 72 bytes, so a longer password is refused, not truncated.
const MAX_PASSWORD_BYTES = 72;

const newPasswordField = z
  .string()
  .min(8)
  .refine(isStorableText, { message: 'password must not contain NUL', params: { rule: 'text' } })
  .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES, {
    message: `password must be at most ${MAX_PASSWORD_BYTES} bytes`,
    params: { rule: 'passwordLength' },
  });

const passwordField = z.string().min(1).max(1_000);

/** An e-mailed code, however it was cased or spaced when typed. */
export const codeField = nameField.toUpperCase().overwrite((code) => code.replace(/[\s-]/g, ''));

export const registerInput = z.object({
  name: nameField,
  email: emailField,
  password: newPasswordField,
  deviceName: nameField.optional(),
});
export type RegisterInput = z.infer<typeof registerInput>;

export const loginInput = z.object({
  email: emailField,
  password: passwordField,
  deviceName: nameField.optional(),
});
export type LoginInput = z.infer<typeof loginInput>;

export const passwordChangeInput = z.object({
  currentPassword: passwordField,
  password: newPasswordField,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeInput>;

export const passwordResetRequestInput = z.object({ email: emailField });
export type PasswordResetRequestInput = z.infer<typeof passwordResetRequestInput>;

export const passwordResetInput = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
});
export type PasswordResetInput = z.infer<typeof passwordResetInput>;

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

/** The code stays, because sale numbers contain it. */
export const branchChanges = branchInput
  .omit({ code: true })
  .extend({ active: z.boolean() })
  .partial();
export type BranchChanges = z.infer<typeof branchChanges>;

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

export const businessChanges = businessInput
  .omit({ branch: true })
  .extend({ phone: shortTextField, taxId: shortTextField, receiptText: createTextField(1_000) })
  .partial();
export type BusinessChanges = z.infer<typeof businessChanges>;
