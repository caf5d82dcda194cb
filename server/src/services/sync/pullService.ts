import { differenceInDays } from 'date-fns';

import { selectRow, selectRows } from '../../database/queries';
import { toBusinessDate } from '../../domain/dates';
import { groupBy } from '../../domain/groupBy';
import { RETENTION_DAYS } from '../../domain/limits';
import { canReceiveRecords } from '../../domain/recordAccess';
import { RECORD_TYPES, type RecordType } from '../../domain/records';
import type { PullResponse } from '../../schemas/syncSchemas';
import type { ReadContext } from '../context';
import { getBranchIds } from '../scope';
import { serializeRecord } from '../serialize';
import { decodeCursor, encodeCursor, hashScope, type Cursor } from './cursor';
import { recordSources } from './recordSources';

const PAGE_SIZE = 1_000;

interface ChangeRow {
  type: RecordType;
  id: string;
  version: number;
  retainUntil: string | null;
}

function selectChanges(context: ReadContext, cursor: Cursor): Promise<ChangeRow[]> {
  return selectRows<ChangeRow>(
    context,
    `SELECT record_type AS type, record_id AS id, version, retain_until AS "retainUntil"
     FROM changes
     WHERE business_id = $businessId
       AND version > $version
       AND record_type = ANY($types)
       AND (branch_id IS NULL OR branch_id = ANY($branchIds))
       AND (retain_until IS NULL OR retain_until >= $today OR version > $baseVersion)
     ORDER BY version
     LIMIT ${PAGE_SIZE}`,
    {
      businessId: context.business.id,
      version: cursor.version,
      baseVersion: cursor.baseVersion,
      types: RECORD_TYPES.filter((type) => canReceiveRecords(context.actor, type)),
      branchIds: getBranchIds(context.actor),
      today: toBusinessDate(context.now, 'UTC'),
    },
  );
}

async function loadRecords(
  context: ReadContext,
  changes: ChangeRow[],
): Promise<PullResponse['records']> {
  const records: PullResponse['records'] = [];
  for (const [type, typeChanges] of groupBy(changes, (change) => change.type)) {
    const rows = await recordSources[type](
      context,
      typeChanges.map((change) => change.id),
    );
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    for (const change of typeChanges) {
      const row = rowsById.get(change.id);
      records.push({ ...change, data: row ? serializeRecord(type, row) : null });
    }
  }
  return records;
}

function isCursorCurrent(context: ReadContext, cursor: Cursor, scopeHash: string): boolean {
  return (
    cursor.scopeHash === scopeHash &&
    cursor.version <= context.business.version &&
    differenceInDays(context.now, cursor.issuedAt) < RETENTION_DAYS
  );
}

/** Returns one page of the records that changed after the cursor `since`. */
export async function pullChanges(
  context: ReadContext,
  since: string | undefined,
): Promise<PullResponse> {
  const { business, now } = context;
  const { epoch } = await selectRow<{ epoch: string }>(
    context,
    'SELECT epoch FROM database_epoch',
    {},
  );
  const scopeHash = hashScope(context.actor, epoch);

  const previousCursor = since ? decodeCursor(since) : null;
  const requiresReset =
    previousCursor !== null && !isCursorCurrent(context, previousCursor, scopeHash);
  const firstCursor = {
    scopeHash,
    version: 0,
    baseVersion: business.version,
    issuedAt: now.getTime(),
  };
  const cursor = previousCursor && !requiresReset ? previousCursor : firstCursor;

  const changes = cursor.version < business.version ? await selectChanges(context, cursor) : [];
  const lastChangeOfFullPage = changes[PAGE_SIZE - 1];
  const version = lastChangeOfFullPage?.version ?? business.version;
  return {
    cursor: encodeCursor({ ...cursor, version, issuedAt: now.getTime() }),
    hasMore: version < business.version,
    requiresReset,
    version,
    scope: scopeHash,
    serverTime: now.toISOString(),
    records: await loadRecords(context, changes),
  };
}
