import { buildOpenedVisit } from '../../domain/clinic/visitOpening';
import { ValidationError } from '../../domain/errors';
import { Item } from '../../models/Item';
import { Pet } from '../../models/Pet';
import { Visit } from '../../models/Visit';
import { assertChargePrice } from '../charges/chargePrices';
import { createCharge } from '../charges/chargeService';
import type { WriteContext } from '../context';
import { findOwnedRow, getBranch, getOwnedRow } from '../scope';
import { toVisitColumns, trackVisit } from './visitStore';

export interface OpenVisitInput {
  id: string;
  branchId: string;
  petId: string;
  bookingId: string | null;
  doctorId: string | null;
  serviceId: string | null;
  /** The price that the device showed. Without it the catalog's price is charged. */
  servicePrice?: number;
  occurredAt: Date;
}

async function loadPricedService(
  context: WriteContext,
  serviceId: string,
  shownPrice: number | undefined,
): Promise<Item> {
  const service = await getOwnedRow(context, Item, serviceId);
  if (service.type !== 'service') {
    throw new ValidationError('item_not_chargeable', `serviceId ${serviceId} is not a service`, {
      name: service.name,
    });
  }
  await assertChargePrice(context, service, shownPrice ?? service.price);
  return service;
}

/** Opens a waiting visit and charges its service. An id that is already stored changes nothing. */
export async function openVisit(context: WriteContext, input: OpenVisitInput): Promise<void> {
  if (await findOwnedRow(context, Visit, input.id)) return;

  const { timeZone } = await getBranch(context, input.branchId);
  const pet = await getOwnedRow(context, Pet, input.petId);
  const service = input.serviceId
    ? await loadPricedService(context, input.serviceId, input.servicePrice)
    : null;
  const { visit, charges } = buildOpenedVisit({
    ...input,
    pet,
    service: service && { ...service.get(), price: input.servicePrice ?? service.price },
    timeZone,
    createdAt: input.occurredAt.toISOString(),
  });

  const row = await Visit.create(
    { ...toVisitColumns(visit), businessId: context.business.id },
    { transaction: context.transaction },
  );
  trackVisit(context, row);
  for (const charge of charges) await createCharge(context, charge);
}
