import { hasPermission, type Permission, type PermissionHolder } from './permissions';
import type { RecordType } from './records';

/** The permission that a device needs to receive each type of record; null for every role. */
const RECORD_PERMISSIONS: Record<RecordType, Permission | null> = {
  business: null,
  branch: null,
  staff: null,
  rejectedMutation: null,
  item: null,
  stock: null,
  sale: 'sell',
  packageCredit: 'viewCustomers',
  cashCategory: 'sell',
  cashEntry: 'sell',
  shift: 'sell',
  customer: 'viewCustomers',
  pet: 'viewCustomers',
  room: 'viewBookings',
  doctorSlot: 'viewBookings',
  booking: 'viewBookings',
  visit: 'useMedicalRecords',
  visitNote: 'useMedicalRecords',
  prescription: 'useMedicalRecords',
  attachment: 'useMedicalRecords',
  charge: 'useMedicalRecords',
  doctorFee: 'manageBusiness',
};

export function canReceiveRecords(holder: PermissionHolder, type: RecordType): boolean {
  const permission = RECORD_PERMISSIONS[type];
  return permission === null || hasPermission(holder, permission);
}
