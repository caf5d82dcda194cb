import { z } from 'zod';

import { idField, nameField, noteField } from '../fields';
import { cashEntryFields } from '../mutations/cashMutations';
import { CATEGORY_CLASSES } from './cashEntries';

export const payoutInput = cashEntryFields.extend({ doctorId: idField });
export type PayoutInput = z.infer<typeof payoutInput>;

export const cashReversalInput = z.object({
  id: idField,
  reason: noteField.min(1),
  /** The open shift whose drawer the reversal affects, if any. */
  shiftId: idField.nullish(),
});
export type CashReversalInput = z.infer<typeof cashReversalInput>;

export const cashCategoryInput = z.object({ name: nameField, cashClass: z.enum(CATEGORY_CLASSES) });
export type CashCategoryInput = z.infer<typeof cashCategoryInput>;

export const cashCategoryChanges = z.object({ name: nameField, archived: z.boolean() }).partial();
export type CashCategoryChanges = z.infer<typeof cashCategoryChanges>;
