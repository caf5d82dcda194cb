import { z } from 'zod';

import { CHARGE_KINDS, CHARGE_REVERSALS, DEPARTMENTS, FEE_TYPES } from '../enums';

export const chargeRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    businessDate: z.string(),
    visitId: z.string().nullable(),
    bookingId: z.string().nullable(),
    directSaleId: z.string().nullable(),
    customerId: z.string().nullable(),
    petId: z.string().nullable(),
    kind: z.enum(CHARGE_KINDS),
    /** The item's id, or the room's for a room charge. */
    refId: z.string(),
    name: z.string(),
    department: z.enum(DEPARTMENTS),
    qty: z.number(),
    price: z.number(),
    doctorId: z.string().nullable(),
    /** True once the visit or booking has ended, so the POS can import the charge. */
    billable: z.boolean(),
    paid: z.boolean(),
    reversal: z.enum(CHARGE_REVERSALS).nullable(),
    createdAt: z.string(),
  })
  .meta({ id: 'Charge' });

export const doctorFeeRecord = z
  .object({
    id: z.string(),
    staffId: z.string(),
    serviceId: z.string(),
    feeType: z.enum(FEE_TYPES),
    /** Minor units for a fixed fee, otherwise a percentage. */
    value: z.number(),
  })
  .meta({ id: 'DoctorFee' });
