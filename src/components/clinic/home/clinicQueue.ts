import { isAwaitingPayment, sumCharges } from '@domain/charges/chargeAmounts';
import { compareStrings } from '@domain/compare';
import { groupBy } from '@domain/groupBy';

import type { Charge, Visit } from '@/api/types';

export interface UnpaidVisit {
  visitId: string;
  petId: string | null;
  /** The date of its latest charge. */
  businessDate: string;
  /** Before tax. */
  total: number;
}

export interface ClinicQueue {
  waiting: Visit[];
  open: Visit[];
  admitted: Visit[];
  readyToBill: UnpaidVisit[];
}

/** Read from the charges, which stay in the local copy until paid even when their visit does not. */
function listUnpaidVisits(charges: readonly Charge[]): UnpaidVisit[] {
  const newestFirst = charges
    .filter(isAwaitingPayment)
    .sort((a, b) => compareStrings(b.createdAt, a.createdAt));

  return [...groupBy(newestFirst, (charge) => charge.visitId)].flatMap(
    ([visitId, visitCharges]) => {
      const [latestCharge] = visitCharges;
      if (!visitId || !latestCharge) return [];
      const { petId, businessDate } = latestCharge;
      return [{ visitId, petId, businessDate, total: sumCharges(visitCharges) }];
    },
  );
}

export function buildClinicQueue(
  visits: readonly Visit[],
  charges: readonly Charge[],
): ClinicQueue {
  const oldestFirst = [...visits].sort((a, b) => compareStrings(a.createdAt, b.createdAt));
  const openVisits = oldestFirst.filter((visit) => visit.status === 'open');
  return {
    waiting: openVisits.filter((visit) => !visit.startedAt),
    open: openVisits.filter((visit) => visit.startedAt),
    admitted: oldestFirst.filter((visit) => visit.status === 'admitted'),
    readyToBill: listUnpaidVisits(charges),
  };
}
