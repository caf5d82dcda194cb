import { z } from 'zod';

import { cashEntryRecord, shiftRecord } from '../domain/records/cashRecords';
import { saleRecord } from '../domain/records/saleRecords';

export const cashEntryDetail = z
  .object({ entry: cashEntryRecord, reversalId: z.string().nullable() })
  .meta({ id: 'CashEntryDetail' });
export type CashEntryDetail = z.infer<typeof cashEntryDetail>;

export const shiftDetail = z
  .object({ shift: shiftRecord, sales: z.array(saleRecord), entries: z.array(cashEntryRecord) })
  .meta({ id: 'ShiftDetail' });
export type ShiftDetail = z.infer<typeof shiftDetail>;

export const openingBalances = z
  .object({ cash: z.number(), bank: z.number(), ewallet: z.number() })
  .meta({ id: 'OpeningBalances' });
export type OpeningBalances = z.infer<typeof openingBalances>;
