import { buildItemCharge } from '../charges/chargeBuilders';
import type { RecordOf } from '../records';
import { getDirectChargeId, isDirectService, type SaleRecord } from './buildSale';
import type { ResolvedLine } from './resolveLines';

/** Returns a paid charge for each service that a doctor performed without a visit or booking. */
export function buildDirectCharges(
  sale: SaleRecord,
  lines: readonly ResolvedLine[],
): RecordOf<'charge'>[] {
  const { branchId, customerId, petId, businessDate, createdAt } = sale;
  const source = { directSaleId: sale.id, branchId, customerId, petId, billable: true, createdAt };

  return lines.filter(isDirectService).map((line) => {
    const { itemId, qty, doctorId = null } = line.input;
    // Paying with a credit leaves the doctor's fee unchanged, as a discount does.
    const price = line.credit ? line.catalogPrice : line.input.price;
    const charge = buildItemCharge(
      source,
      { id: itemId, type: 'service', name: line.name, department: line.department },
      { id: getDirectChargeId(line.id), businessDate, qty, price, doctorId },
    );
    return { ...charge, paid: true };
  });
}
