import { CHANGE_CHANNEL } from '../../database/changeListener';
import { executeStatement } from '../../database/queries';
import { addDaysToDate } from '../../domain/dates';
import { RETENTION_DAYS } from '../../domain/limits';
import type { RecordType } from '../../domain/records';
import type { WriteContext } from '../context';

export interface TrackedChange {
  type: RecordType;
  id: string;
  /** Limits the record to staff of this branch. */
  branchId?: string;
  /** The date on which the record ended; devices keep it `RETENTION_DAYS` longer. Omit while open. */
  closedOn?: string | null;
}

/** Marks a created, edited or deleted record, so that devices pull it. */
export function trackChange(context: WriteContext, change: TrackedChange): void {
  context.changes.push(change);
}

/** Gives each tracked record the next version of its business and wakes the long polls. */
export async function saveChanges(context: WriteContext): Promise<void> {
  const { business } = context;
  const latestChanges = new Map(
    context.changes.splice(0).map((change) => [`${change.type}:${change.id}`, change]),
  );
  if (latestChanges.size === 0) return;

  const rows = [...latestChanges.values()].map((change, index) => ({
    record_type: change.type,
    record_id: change.id,
    version: business.version + index + 1,
    branch_id: change.branchId,
    retain_until: change.closedOn ? addDaysToDate(change.closedOn, RETENTION_DAYS) : null,
  }));
  business.version += rows.length;

  await executeStatement(
    context,
    `WITH saved_changes AS (
       INSERT INTO changes (business_id, record_type, record_id, version, branch_id, retain_until)
       SELECT $businessId::uuid, record_type, record_id, version, branch_id, retain_until
       FROM json_populate_recordset(NULL::changes, $rows)
       ON CONFLICT (business_id, record_type, record_id) DO UPDATE
       SET version = excluded.version,
           branch_id = excluded.branch_id,
           retain_until = excluded.retain_until
     )
     UPDATE businesses SET version = $version WHERE id = $businessId::uuid
     RETURNING pg_notify($channel, id::text)`,
    {
      businessId: business.id,
      rows: JSON.stringify(rows),
      version: business.version,
      channel: CHANGE_CHANNEL,
    },
  );
}
