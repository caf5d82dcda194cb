import type { Department } from '../enums';
import { NotFoundError, ValidationError } from '../errors';
import { deriveId } from '../ids';
import type { SaleInput, SaleLineInput } from '../mutations/saleMutations';
import type { RecordOf } from '../records';

type SoldItem = Pick<
  RecordOf<'item'>,
  'type' | 'name' | 'category' | 'department' | 'price' | 'archived'
>;
type SoldRoom = Pick<RecordOf<'room'>, 'name' | 'dailyRate'>;
export type PaidCharge = Omit<RecordOf<'charge'>, 'createdAt'>;
export type UsedCredit = Omit<RecordOf<'packageCredit'>, 'createdAt'>;

/** The records that a sale's lines refer to: database rows, or a device's local copy. */
export interface SaleSources {
  getItem(id: string): SoldItem | undefined;
  getRoom(id: string): SoldRoom | undefined;
  getCharge(id: string): PaidCharge | undefined;
  getCredit(id: string): UsedCredit | undefined;
}

export interface ResolvedLine {
  id: string;
  input: SaleLineInput;
  name: string;
  category: string;
  department: Department;
  catalogPrice: number;
  archived: boolean;
  /** Undefined also when `input` names an unknown one; the line then sells from the catalog. */
  charge?: PaidCharge;
  credit?: UsedCredit;
}

type CatalogFields = Omit<ResolvedLine, 'id' | 'input' | 'charge' | 'credit'>;

function resolveCatalogFields(input: SaleLineInput, sources: SaleSources): CatalogFields {
  if (input.itemType === 'room') {
    const room = sources.getRoom(input.itemId);
    if (!room) throw new NotFoundError('Room', input.itemId);
    const { name, dailyRate } = room;
    return { name, category: '', department: 'hotel', catalogPrice: dailyRate, archived: false };
  }

  const item = sources.getItem(input.itemId);
  if (!item) throw new NotFoundError('Item', input.itemId);
  if (item.type !== input.itemType) {
    throw new ValidationError(
      'line_mismatch',
      `itemType ${input.itemType} differs from type ${item.type} of item ${input.itemId}`,
    );
  }
  const { name, category, department, price, archived } = item;
  return { name, category, department, catalogPrice: price, archived };
}

function assertMatchingReferences(sale: SaleInput, { input, charge, credit }: ResolvedLine): void {
  if (charge && (charge.refId !== input.itemId || charge.branchId !== sale.branchId)) {
    throw new ValidationError(
      'line_mismatch',
      `charge ${charge.id} is not for itemId ${input.itemId} in branchId ${sale.branchId}`,
    );
  }
  if (credit && (credit.serviceId !== input.itemId || credit.customerId !== sale.customerId)) {
    throw new ValidationError(
      'line_mismatch',
      `credit ${credit.id} is not for itemId ${input.itemId} and customerId ${sale.customerId}`,
    );
  }
}

/** Joins each line to its item or room, charge and credit. */
export function resolveLines(sale: SaleInput, sources: SaleSources): ResolvedLine[] {
  const lines = sale.lines.map((input, index) => {
    const charge = input.chargeId ? sources.getCharge(input.chargeId) : undefined;
    const credit = input.packageCreditId ? sources.getCredit(input.packageCreditId) : undefined;
    const line: ResolvedLine = {
      id: deriveId('saleLine', sale.id, String(index)),
      input,
      ...resolveCatalogFields(input, sources),
      ...(charge && { name: charge.name, department: charge.department }),
      charge,
      credit,
    };
    assertMatchingReferences(sale, line);
    return line;
  });

  const customerIds = new Set(lines.flatMap((line) => line.charge?.customerId ?? []));
  if (customerIds.size > 1) {
    throw new ValidationError(
      'mixed_customers',
      `lines pay charges of ${customerIds.size} customers; a sale has one`,
    );
  }
  return lines;
}
