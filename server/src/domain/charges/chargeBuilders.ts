import { addDaysToDate, countDaysBetween, listDates } from '../dates';
import type { Department } from '../enums';
import { ValidationError } from '../errors';
import { deriveId } from '../ids';
import { assertAmountWithinLimit } from '../money';
import type { RecordOf } from '../records';
import { getChargeAmount } from './chargeAmounts';

type Charge = RecordOf<'charge'>;

/** The one visit, booking or direct sale that a charge belongs to. */
export type ChargeParent = { visitId: string } | { bookingId: string } | { directSaleId: string };

/** What all the charges of one parent share. */
export type ChargeSource = ChargeParent &
  Pick<Charge, 'branchId' | 'customerId' | 'petId' | 'billable' | 'createdAt'>;

export type ChargeableItem = Pick<RecordOf<'item'>, 'id' | 'type' | 'name' | 'department'>;

export type ItemChargeFields = Pick<Charge, 'id' | 'businessDate' | 'qty' | 'price' | 'doctorId'>;

export interface RoomNight {
  date: string;
  roomId: string;
  roomName: string;
  dailyRate: number;
}

const NEW_CHARGE = {
  visitId: null,
  bookingId: null,
  directSaleId: null,
  paid: false,
  reversal: null,
} as const;

/** The id of the charge for a visit's or booking's own service. */
export function getServiceChargeId(parentId: string): string {
  return deriveId('serviceCharge', parentId);
}

function getRoomChargeId(parentId: string, date: string): string {
  return deriveId('roomCharge', parentId, date);
}

export function buildItemCharge(
  source: ChargeSource,
  item: ChargeableItem,
  fields: ItemChargeFields,
): Charge {
  if (item.type === 'product' || item.type === 'package') {
    throw new ValidationError(
      'item_not_chargeable',
      `item ${item.id} of type ${item.type} cannot be charged`,
      { name: item.name },
    );
  }
  assertAmountWithinLimit('qty × price', getChargeAmount(fields));
  return {
    ...NEW_CHARGE,
    ...source,
    ...fields,
    kind: item.type,
    refId: item.id,
    name: item.name,
    department: item.department,
  };
}

/** Returns the date of each calendar night of a stay; a stay has at least one. */
export function listStayNights(firstDate: string, lastDate: string): string[] {
  const nightCount = Math.max(1, countDaysBetween(firstDate, lastDate));
  return listDates(firstDate, addDaysToDate(firstDate, nightCount - 1));
}

/** Builds one charge per night, dated that night. */
export function buildRoomCharges(
  source: Exclude<ChargeSource, { directSaleId: string }>,
  nights: readonly RoomNight[],
): Charge[] {
  const parentId = 'visitId' in source ? source.visitId : source.bookingId;
  const department: Department = 'visitId' in source ? 'clinic' : 'hotel';
  return nights.map((night) => ({
    ...NEW_CHARGE,
    ...source,
    id: getRoomChargeId(parentId, night.date),
    businessDate: night.date,
    kind: 'room',
    refId: night.roomId,
    name: night.roomName,
    department,
    qty: 1,
    price: night.dailyRate,
    doctorId: null,
  }));
}
