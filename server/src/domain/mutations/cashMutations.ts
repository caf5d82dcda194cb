import { z } from 'zod';

import { CASH_ACCOUNTS } from '../enums';
import { amountField, idField, noteField } from '../fields';
import type { MutationDefinitions } from './mutationDefinition';

export const cashEntryFields = z.object({
  id: idField,
  branchId: idField,
  account: z.enum(CASH_ACCOUNTS),
  /** Unsigned; the kind of entry decides the direction. */
  amount: amountField.min(1),
  note: noteField.optional(),
  /** The shift whose drawer the cash enters or leaves. */
  shiftId: idField.nullish(),
});

export const cashMutations = {
  'shift.open': {
    permission: 'sell',
    payload: z.object({ id: idField, branchId: idField, openingCash: amountField }),
  },
  'shift.close': {
    permission: 'sell',
    payload: z.object({ id: idField, countedCash: amountField, note: noteField.optional() }),
  },
  'cashEntry.create': {
    permission: 'recordExpenses',
    payload: cashEntryFields.extend({ categoryId: idField }),
  },
  'cashEntry.transfer': {
    permission: 'recordExpenses',
    payload: cashEntryFields.extend({ toAccount: z.enum(CASH_ACCOUNTS) }),
  },
  // Without a shift: a shift's openingCash already counts this money.
  'cashEntry.addOpeningBalance': {
    permission: 'manageCash',
    payload: cashEntryFields.omit({ shiftId: true }),
  },
} satisfies MutationDefinitions;
