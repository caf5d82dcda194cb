import { z } from 'zod';

import { amountField, idField, percentField } from '../fields';

export const feeRuleInput = z.discriminatedUnion('feeType', [
  z.object({ feeType: z.literal('fixed'), value: amountField }),
  z.object({ feeType: z.literal('percent'), value: percentField }),
]);
export type FeeRuleInput = z.infer<typeof feeRuleInput>;

/** Gives each of `serviceIds` the same rule; null removes their fees. */
export const doctorFeesInput = z.object({
  serviceIds: z.array(idField).min(1).max(5_000),
  rule: feeRuleInput.nullable(),
});
export type DoctorFeesInput = z.infer<typeof doctorFeesInput>;
