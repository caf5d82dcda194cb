import { selectRows } from '../database/queries';
import type { WriteContext } from './context';

/**
 * Records a client-generated operation id. Returns false when it was applied before, in which
 * case the caller succeeds without writing again.
 */
export async function claimOperation(
  context: WriteContext,
  id: string,
  type: string,
): Promise<boolean> {
  const insertedRows = await selectRows(
    context,
    `INSERT INTO applied_operations (business_id, id, type, applied_at)
     VALUES ($businessId, $id, $type, $now)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    { businessId: context.business.id, id, type, now: context.now },
  );
  return insertedRows.length > 0;
}

export async function isOperationApplied(context: WriteContext, id: string): Promise<boolean> {
  const rows = await selectRows(
    context,
    'SELECT FROM applied_operations WHERE business_id = $businessId AND id = $id',
    { businessId: context.business.id, id },
  );
  return rows.length > 0;
}
