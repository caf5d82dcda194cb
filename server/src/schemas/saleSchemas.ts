import { z } from 'zod';

import { PAYMENT_METHODS } from '../domain/enums';
import { dateField, idField, shortTextField } from '../domain/fields';
import { saleRecord } from '../domain/records/saleRecords';
import { SALE_STATUS_FILTERS } from '../domain/sales/saleInputs';

export const saleQuery = z.object({
  from: dateField.optional(),
  to: dateField.optional(),
  branch: z.union([z.literal('all'), idField]).default('all'),
  method: z.enum(PAYMENT_METHODS).optional(),
  status: z.enum(SALE_STATUS_FILTERS).optional(),
  customerId: idField.optional(),
  shiftId: idField.optional(),
  /** The start or end of a number, or part of a customer's name or phone. */
  search: shortTextField.optional(),
  /** The previous page's `nextCursor`. */
  cursor: idField.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type SaleQuery = z.infer<typeof saleQuery>;

export const salePage = z
  .object({ sales: z.array(saleRecord), nextCursor: z.string().nullable() })
  .meta({ id: 'SalePage' });
export type SalePage = z.infer<typeof salePage>;

export const saleWithReversals = z
  .object({ ...saleRecord.shape, reversals: z.array(saleRecord) })
  .meta({ id: 'SaleWithReversals' });
