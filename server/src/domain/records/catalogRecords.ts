import { z } from 'zod';

import { DEPARTMENTS, ITEM_TYPES, SERVICE_CATEGORIES } from '../enums';

export const itemRecord = z
  .object({
    id: z.string(),
    type: z.enum(ITEM_TYPES),
    name: z.string(),
    sku: z.string(),
    barcode: z.string(),
    category: z.string(),
    department: z.enum(DEPARTMENTS),
    unit: z.string(),
    price: z.number(),
    /** Omitted without the `viewCosts` permission. */
    cost: z.number().optional(),
    serviceCategory: z.enum(SERVICE_CATEGORIES).nullable(),
    durationMin: z.number().nullable(),
    /** A package's services or a compound's drugs, per unit sold. */
    components: z.array(z.object({ itemId: z.string(), qty: z.number() })),
    /** True when a doctor has a fee for this service, so the POS asks who performed it. */
    hasDoctorFee: z.boolean(),
    archived: z.boolean(),
  })
  .meta({ id: 'Item' });

export const stockRecord = z
  .object({
    id: z.string(),
    branchId: z.string(),
    itemId: z.string(),
    qty: z.number(),
    minQty: z.number(),
    /** Omitted without the `viewCosts` permission. */
    value: z.number().optional(),
  })
  .meta({ id: 'Stock' });
