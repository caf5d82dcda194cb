import {
  buildItemCharge,
  getServiceChargeId,
  type ChargeableItem,
  type ChargeSource,
} from '../charges/chargeBuilders';
import { toBusinessDate } from '../dates';
import { deriveId } from '../ids';
import type { RecordOf } from '../records';
import { hasVisitEnded } from './visitStatus';

type Visit = RecordOf<'visit'>;

export interface VisitOpening extends Pick<Visit, 'id' | 'branchId' | 'bookingId' | 'doctorId'> {
  pet: Pick<RecordOf<'pet'>, 'id' | 'customerId'>;
  service: (ChargeableItem & { price: number }) | null;
  timeZone: string;
  createdAt: string;
}

export function getBookingVisitId(bookingId: string): string {
  return deriveId('visit', bookingId);
}

export function buildVisitChargeSource(
  visit: Pick<Visit, 'id' | 'branchId' | 'petId' | 'status'>,
  customerId: string,
  createdAt: string,
): Extract<ChargeSource, { visitId: string }> {
  return {
    visitId: visit.id,
    branchId: visit.branchId,
    petId: visit.petId,
    customerId,
    billable: hasVisitEnded(visit),
    createdAt,
  };
}

/** Builds a waiting visit and the charge for its service. */
export function buildOpenedVisit(opening: VisitOpening): {
  visit: Visit;
  charges: RecordOf<'charge'>[];
} {
  const { pet, service, createdAt } = opening;
  const visit: Visit = {
    id: opening.id,
    branchId: opening.branchId,
    businessDate: toBusinessDate(new Date(createdAt), opening.timeZone),
    petId: pet.id,
    doctorId: opening.doctorId,
    bookingId: opening.bookingId,
    serviceId: service?.id ?? null,
    anamnesis: '',
    vitals: { weightKg: null, tempC: null, heartRate: null, respRate: null },
    exam: [],
    diagnosis: '',
    treatment: '',
    mode: 'outpatient',
    status: 'open',
    roomId: null,
    roomAssignments: [],
    createdAt,
    startedAt: null,
    finishedAt: null,
    admittedAt: null,
    dischargedAt: null,
  };
  if (!service) return { visit, charges: [] };

  const charge = buildItemCharge(
    buildVisitChargeSource(visit, pet.customerId, createdAt),
    service,
    {
      id: getServiceChargeId(visit.id),
      businessDate: visit.businessDate,
      qty: 1,
      price: service.price,
      // Set when the examination ends: the booked doctor may not be the one who performs it.
      doctorId: null,
    },
  );
  return { visit, charges: [charge] };
}
