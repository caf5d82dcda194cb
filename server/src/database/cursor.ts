import { randomUUID } from 'node:crypto';

import type { Sequelize, Transaction } from 'sequelize';

import { executeStatement, selectRows } from './queries';

/** Small enough that encoding one batch does not delay other requests. */
const BATCH_SIZE = 500;

/** Yields the rows of `sql` in batches, and fetches a batch only when the consumer asks for it. */
export async function* selectBatches<Row extends object>(
  context: { database: Sequelize; transaction: Transaction },
  sql: string,
  parameters: Record<string, unknown>,
): AsyncGenerator<Row[]> {
  const cursorName = `"${randomUUID()}"`;
  await executeStatement(context, `DECLARE ${cursorName} NO SCROLL CURSOR FOR ${sql}`, parameters);
  for (;;) {
    const rows = await selectRows<Row>(context, `FETCH ${BATCH_SIZE} FROM ${cursorName}`, {});
    if (rows.length === 0) break;
    yield rows;
  }
  // After an early exit, the end of the transaction closes the cursor.
  await executeStatement(context, `CLOSE ${cursorName}`, {});
}
