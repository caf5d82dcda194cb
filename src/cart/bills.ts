import { isAwaitingPayment } from '@domain/charges/chargeAmounts';
import { compareStrings } from '@domain/compare';
import { groupBy } from '@domain/groupBy';

import type { Charge } from '@/api/types';

/** The unpaid charges of one customer, across their pets' visits and bookings. */
export interface Bill {
  customerId: string;
  /** Oldest first. */
  charges: Charge[];
}

/** The bill with the most recent charge comes first. */
export function listBills(branchCharges: readonly Charge[]): Bill[] {
  const charges = branchCharges
    .filter(isAwaitingPayment)
    .sort(
      (a, b) =>
        compareStrings(b.createdAt, a.createdAt) || compareStrings(b.businessDate, a.businessDate),
    );
  const chargesByCustomer = groupBy(charges, (charge) => charge.customerId);
  return [...chargesByCustomer].flatMap(([customerId, customerCharges]) =>
    customerId ? [{ customerId, charges: customerCharges.reverse() }] : [],
  );
}

export function countVisitsAndStays(bills: readonly Bill[]): number {
  const charges = bills.flatMap((bill) => bill.charges);
  return new Set(charges.map((charge) => charge.visitId ?? charge.bookingId)).size;
}
