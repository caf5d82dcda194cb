import { subDays } from 'date-fns';

import { selectRows } from '../../database/queries';
import { ValidationError } from '../../domain/errors';
import { subtractQty } from '../../domain/stock/costing';
import { MAX_COUNT_AGE_DAYS } from '../../domain/stock/stockInputs';
import type { ReadContext, WriteContext } from '../context';
import { MovementBatch, type MovementSource } from './MovementBatch';

export interface CountLine {
  itemId: string;
  countedQty: number;
  /** Defaults to now; a future time is clamped to now. */
  countedAt?: string;
}

interface LaterActivity {
  itemId: string;
  qty: number;
  hasCount: boolean;
}

function getCountTime(line: CountLine, now: Date): Date {
  const countedAt = new Date(line.countedAt ?? now);
  if (countedAt < subDays(now, MAX_COUNT_AGE_DAYS)) {
    throw new ValidationError(
      'count_too_old',
      `countedAt ${line.countedAt} is more than ${MAX_COUNT_AGE_DAYS} days ago`,
      { dayCount: MAX_COUNT_AGE_DAYS },
    );
  }
  return countedAt < now ? countedAt : now;
}

/** Sums what happened to each item after it was counted. */
async function loadLaterActivity(
  context: ReadContext,
  branchId: string,
  lines: readonly { itemId: string; countedAt: Date }[],
): Promise<Map<string, LaterActivity>> {
  const rows = await selectRows<LaterActivity>(
    context,
    `SELECT lines."itemId", SUM(qty) AS qty, bool_or(reason = 'count') AS "hasCount"
     FROM json_to_recordset($lines) AS lines ("itemId" uuid, "countedAt" timestamptz)
     JOIN stock_movements
       ON item_id = lines."itemId" AND branch_id = $branchId AND occurred_at > lines."countedAt"
     GROUP BY lines."itemId"`,
    { branchId, lines: JSON.stringify(lines) },
  );
  return new Map(rows.map((row) => [row.itemId, row]));
}

/** Posts each line's difference from the level at the time of counting. */
export async function countStock(
  context: WriteContext,
  source: MovementSource,
  lines: readonly CountLine[],
): Promise<void> {
  const timedLines = lines.map((line) => ({ ...line, countedAt: getCountTime(line, context.now) }));
  const batch = await MovementBatch.open(context, source, lines);
  const laterActivity = await loadLaterActivity(context, source.branchId, timedLines);

  for (const { itemId, countedQty, countedAt } of timedLines) {
    const activity = laterActivity.get(itemId);
    // A more recent count has already corrected this level.
    if (activity?.hasCount) continue;

    const expectedQty = subtractQty(batch.getBalance(itemId).qty, activity?.qty ?? 0);
    const difference = subtractQty(countedQty, expectedQty);
    batch.adjust({ itemId, reason: 'count', occurredAt: countedAt }, difference);
  }
  await batch.save();
}
