import { selectRows } from '../../database/queries';
import type { SaleRecord } from '../../domain/sales/buildSale';
import { buildDirectCharges } from '../../domain/sales/directCharges';
import type { ResolvedLine } from '../../domain/sales/resolveLines';
import { Charge } from '../../models/Charge';
import { Staff } from '../../models/Staff';
import { createCharge, reverseCharge, setChargesPaid } from '../charges/chargeService';
import type { WriteContext } from '../context';
import { loadOwnedRows } from '../scope';

export async function payCharges(
  context: WriteContext,
  sale: SaleRecord,
  lines: readonly ResolvedLine[],
): Promise<void> {
  const directCharges = buildDirectCharges(sale, lines);
  const doctorIds = directCharges.flatMap((charge) => charge.doctorId ?? []);
  await loadOwnedRows(context, Staff, doctorIds);
  for (const charge of directCharges) await createCharge(context, charge);

  const importedChargeIds = lines.flatMap((line) => line.charge?.id ?? []);
  await setChargesPaid(context, importedChargeIds, true);
}

/** Settles each charge that no line pays any longer. Call it after `reversal` is inserted. */
export async function releaseCharges(context: WriteContext, reversal: SaleRecord): Promise<void> {
  const chargeIds = reversal.lines.flatMap((line) => line.chargeId ?? []);
  if (chargeIds.length === 0) return;

  const releasedRows = await selectRows<{ id: string }>(
    context,
    `SELECT charge_id AS id FROM sale_lines
     WHERE charge_id = ANY ($chargeIds) GROUP BY charge_id HAVING sum(qty) = 0`,
    { chargeIds },
  );
  const releasedIds = releasedRows.map((row) => row.id);
  await setChargesPaid(context, releasedIds, false);

  const getCharge = await loadOwnedRows(context, Charge, releasedIds);
  const details = { reason: reversal.reason, occurredAt: context.now };
  for (const charge of releasedIds.map(getCharge)) {
    if (charge.directSaleId) {
      await reverseCharge(context, charge, { ...details, reversal: 'cancelled' });
    } else if (reversal.kind === 'refund') {
      await reverseCharge(context, charge, { ...details, reversal: 'written_off' });
    }
  }
}
