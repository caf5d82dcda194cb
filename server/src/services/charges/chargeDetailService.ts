import { selectRows } from '../../database/queries';
import { hasPermission } from '../../domain/permissions';
import { Charge } from '../../models/Charge';
import { FeeEntry } from '../../models/FeeEntry';
import type { ChargeDetailResponse } from '../../schemas/chargeSchemas';
import type { ReadContext } from '../context';
import { getBranchIds, getOwnedRow } from '../scope';
import { serializeRecord } from '../serialize';

type ChargeSale = ChargeDetailResponse['sales'][number];

function selectChargeSales(context: ReadContext, chargeId: string): Promise<ChargeSale[]> {
  return selectRows<ChargeSale>(
    context,
    `SELECT id, number, business_date AS "businessDate" FROM sales
     WHERE id IN (SELECT sale_id FROM sale_lines WHERE charge_id = $chargeId)
       AND branch_id = ANY($branchIds)
     ORDER BY created_at`,
    { chargeId, branchIds: getBranchIds(context.actor) },
  );
}

export async function getChargeDetail(
  context: ReadContext,
  chargeId: string,
): Promise<ChargeDetailResponse> {
  const { actor, transaction } = context;
  const charge = await getOwnedRow(context, Charge, chargeId);
  return {
    charge: serializeRecord('charge', charge),
    reversalReason: charge.reversalReason,
    sales: hasPermission(actor, 'sell') ? await selectChargeSales(context, chargeId) : [],
    feeEntries: hasPermission(actor, 'manageBusiness')
      ? await FeeEntry.findAll({ where: { chargeId }, order: ['kind'], raw: true, transaction })
      : [],
  };
}
