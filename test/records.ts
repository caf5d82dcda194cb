import { getStockId } from '@domain/ids';
import { recordSchemas, type RecordOf, type RecordType } from '@domain/records';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

export const TEST_BUSINESS_ID = '00000000-0000-4000-8000-0000000000b1';
export const TEST_BRANCH_ID = '00000000-0000-4000-8000-0000000000c1';
export const TEST_STAFF_ID = '00000000-0000-4000-8000-0000000000a1';
export const TEST_ITEM_ID = '00000000-0000-4000-8000-0000000000e1';
/** A Monday, 10:00 in Asia/Jakarta. */
export const TEST_NOW = '2026-03-16T03:00:00.000Z';
export const TEST_TODAY = '2026-03-16';

/** Used for a required field of this name in any record. */
const COMMON_DEFAULTS: Record<string, unknown> = {
  branchId: TEST_BRANCH_ID,
  actorId: TEST_STAFF_ID,
  authorId: TEST_STAFF_ID,
  cashierId: TEST_STAFF_ID,
  staffId: TEST_STAFF_ID,
  businessDate: TEST_TODAY,
  date: TEST_TODAY,
  createdAt: TEST_NOW,
  openedAt: TEST_NOW,
  rejectedAt: TEST_NOW,
  active: true,
  qty: 1,
};

const TYPE_DEFAULTS: { [Type in RecordType]?: Partial<RecordOf<Type>> } = {
  business: { name: 'Happy Paws', currency: 'IDR', taxRate: 11, roundingIncrement: 1 },
  branch: { name: 'Kemang', code: 'KMG', timeZone: 'Asia/Jakarta' },
  staff: { name: 'Ayu Pratama', branchIds: [TEST_BRANCH_ID] },
  item: { name: 'Kibble', unit: 'pcs', price: 100_000 },
  sale: { number: 'KMG-A-0001' },
  customer: { name: 'Dewi Lestari' },
  pet: { name: 'Bruno', species: 'Dog' },
  room: { name: 'Room 1', capacity: 1, dailyRate: 150_000 },
  doctorSlot: { weekday: 1, start: '09:00', end: '12:00', slotMin: 30 },
  booking: { start: `${TEST_TODAY}T11:00`, end: `${TEST_TODAY}T11:30` },
};

function createEmptyValue(schema: z.ZodType, fieldName = ''): unknown {
  if (schema instanceof z.ZodOptional) return undefined;
  if (schema instanceof z.ZodNullable) return null;
  if (fieldName in COMMON_DEFAULTS) return COMMON_DEFAULTS[fieldName];
  if (schema instanceof z.ZodEnum) return schema.options[0];
  if (schema instanceof z.ZodString) return '';
  if (schema instanceof z.ZodNumber) return 0;
  if (schema instanceof z.ZodBoolean) return false;
  if (schema instanceof z.ZodArray) return [];
  if (!(schema instanceof z.ZodObject)) return {};

  const fields = Object.entries<z.ZodType>(schema.shape);
  return Object.fromEntries(fields.map(([name, field]) => [name, createEmptyValue(field, name)]));
}

/** Fields that are not given are null, empty, zero or the first value of their enum. */
export function buildRecord<Type extends RecordType>(
  type: Type,
  fields: Partial<RecordOf<Type>> = {},
): RecordOf<Type> {
  const emptyRecord = createEmptyValue(recordSchemas[type]) as RecordOf<Type>;
  const record = { ...emptyRecord, id: createUuid(), ...TYPE_DEFAULTS[type], ...fields };
  if (type !== 'stock') return record;

  const { branchId, itemId } = record as RecordOf<'stock'>;
  return { ...record, id: getStockId(branchId, itemId) };
}
