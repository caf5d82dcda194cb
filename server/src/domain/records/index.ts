import type { z } from 'zod';

import { bookingRecord, doctorSlotRecord, roomRecord } from './bookingRecords';
import {
  branchRecord,
  businessRecord,
  rejectedMutationRecord,
  staffRecord,
} from './businessRecords';
import { cashCategoryRecord, cashEntryRecord, shiftRecord } from './cashRecords';
import { itemRecord, stockRecord } from './catalogRecords';
import { chargeRecord, doctorFeeRecord } from './chargeRecords';
import {
  attachmentRecord,
  prescriptionRecord,
  visitNoteRecord,
  visitRecord,
} from './clinicRecords';
import { customerRecord, petRecord } from './customerRecords';
import { packageCreditRecord, saleRecord } from './saleRecords';

/** Every kind of record that `GET /sync` copies to devices. */
export const recordSchemas = {
  business: businessRecord,
  branch: branchRecord,
  staff: staffRecord,
  rejectedMutation: rejectedMutationRecord,
  item: itemRecord,
  stock: stockRecord,
  sale: saleRecord,
  packageCredit: packageCreditRecord,
  cashCategory: cashCategoryRecord,
  cashEntry: cashEntryRecord,
  shift: shiftRecord,
  customer: customerRecord,
  pet: petRecord,
  room: roomRecord,
  doctorSlot: doctorSlotRecord,
  booking: bookingRecord,
  visit: visitRecord,
  visitNote: visitNoteRecord,
  prescription: prescriptionRecord,
  attachment: attachmentRecord,
  charge: chargeRecord,
  doctorFee: doctorFeeRecord,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordOf<Type extends RecordType> = z.infer<(typeof recordSchemas)[Type]>;

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];
