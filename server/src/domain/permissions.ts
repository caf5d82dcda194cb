import type { Role } from './enums';
import { ForbiddenError } from './errors';

/** The roles that hold each permission by default. */
const DEFAULT_ROLES = {
  /** Also shifts, transactions and the dashboard's sales tiles. */
  sell: ['owner', 'cashier'],
  giveDiscounts: ['owner', 'cashier'],
  recordExpenses: ['owner', 'cashier'],
  /** Voids and refunds. */
  reverseSales: ['owner'],
  overridePrices: ['owner'],
  writeOffCharges: ['owner'],
  /** Payouts, opening balances and reversals of cash entries. */
  manageCash: ['owner'],
  viewAllBranches: ['owner'],
  viewBookings: ['owner', 'cashier', 'doctor', 'groomer'],
  /** Also opening a walk-in visit. */
  manageBookings: ['owner', 'cashier', 'doctor'],
  /** A groomer is limited to their own bookings and hotel stays. */
  changeBookingStatus: ['owner', 'cashier', 'doctor', 'groomer'],
  viewCustomers: ['owner', 'cashier', 'doctor', 'groomer'],
  manageCustomers: ['owner', 'cashier', 'doctor'],
  /** Also prescribing, admitting and discharging. */
  examinePets: ['owner', 'doctor'],
  /** Reading the record, and adding notes, photos and inpatient charges. */
  useMedicalRecords: ['owner', 'cashier', 'doctor', 'groomer'],
  /** Products, drugs, compounds, stock and the stock report. */
  manageStock: ['owner', 'inventory'],
  viewCosts: ['owner', 'inventory'],
  /** The sales and cash flow reports. */
  viewSalesReports: ['owner'],
  exportMarketing: ['owner'],
  /** Services, packages, rooms, slots, staff, fees, settings and every other report. */
  manageBusiness: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof DEFAULT_ROLES;

/** What the Owner can switch on or off for one cashier. Nothing else can be granted. */
export const CASHIER_SWITCHES = [
  'giveDiscounts',
  'recordExpenses',
  'viewSalesReports',
  'exportMarketing',
] as const satisfies readonly Permission[];

export type CashierSwitch = (typeof CASHIER_SWITCHES)[number];
export type PermissionOverrides = Partial<Record<CashierSwitch, boolean>>;

export interface PermissionHolder {
  role: Role;
  permissionOverrides: PermissionOverrides;
}

function isCashierSwitch(permission: Permission): permission is CashierSwitch {
  return CASHIER_SWITCHES.some((cashierSwitch) => cashierSwitch === permission);
}

export function hasPermission(holder: PermissionHolder, permission: Permission): boolean {
  const defaultRoles: readonly Role[] = DEFAULT_ROLES[permission];
  const isGrantedByDefault = defaultRoles.includes(holder.role);
  if (holder.role === 'cashier' && isCashierSwitch(permission)) {
    return holder.permissionOverrides[permission] ?? isGrantedByDefault;
  }
  return isGrantedByDefault;
}

export function assertPermission(holder: PermissionHolder, permission: Permission): void {
  if (!hasPermission(holder, permission)) {
    throw new ForbiddenError(
      'permission_denied',
      `role ${holder.role} lacks permission ${permission}`,
      { permission },
    );
  }
}

/** Doctors, and Owners who also practise, have slots, visits and fees. */
export function isPractisingDoctor(staff: { role: Role; practising: boolean }): boolean {
  return staff.role === 'doctor' || (staff.role === 'owner' && staff.practising);
}

/** An Owner works in every branch, whatever `branchIds` holds. */
export function worksInBranch(
  staff: { role: Role; branchIds: readonly string[] },
  branchId: string,
): boolean {
  return staff.role === 'owner' || staff.branchIds.includes(branchId);
}
