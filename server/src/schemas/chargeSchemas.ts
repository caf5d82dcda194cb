import { z } from 'zod';

import { FEE_ENTRY_KINDS, FEE_TYPES } from '../domain/enums';
import { chargeRecord } from '../domain/records/chargeRecords';

export const chargeDetailResponse = z
  .object({
    charge: chargeRecord,
    reversalReason: z.string(),
    /** The receipts, voids and refunds with a line for this charge. Empty without `sell`. */
    sales: z.array(z.object({ id: z.string(), number: z.string(), businessDate: z.string() })),
    /** Empty without `manageBusiness`. */
    feeEntries: z.array(
      z.object({
        id: z.string(),
        kind: z.enum(FEE_ENTRY_KINDS),
        businessDate: z.string(),
        doctorId: z.string(),
        feeType: z.enum(FEE_TYPES),
        feeValue: z.number(),
        amount: z.number(),
      }),
    ),
  })
  .meta({ id: 'ChargeDetail' });
export type ChargeDetailResponse = z.infer<typeof chargeDetailResponse>;
