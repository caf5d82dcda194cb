import { Transaction } from 'sequelize';

import { Business } from '../models/Business';
import { limitWrites } from './concurrency';
import type { ActorContext, ReadContext, WriteContext } from './context';
import { saveChanges } from './sync/changeLog';

/** Runs `read` in one snapshot, so that all of its queries agree. */
export function runReadTransaction<Result>(
  context: ActorContext,
  read: (context: ReadContext) => Promise<Result>,
): Promise<Result> {
  const options = { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ };
  return context.database.transaction(options, async (transaction) => {
    const business = await Business.findByPk(context.actor.businessId, {
      transaction,
      rejectOnEmpty: true,
    });
    return read({ ...context, transaction, business, now: context.clock.now() });
  });
}

/** Runs `write` whole or not at all, and publishes the changes that it tracked. */
export function runWriteTransaction<Result>(
  context: ActorContext,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  async function writeUnderLock(transaction: Transaction): Promise<Result> {
    // Lock first: versions must follow commit order, and stock costing and booking checks must
    // not interleave.
    const business = await Business.findByPk(context.actor.businessId, {
      transaction,
      lock: Transaction.LOCK.UPDATE,
      rejectOnEmpty: true,
    });
    const writeContext: WriteContext = {
      ...context,
      transaction,
      business,
      now: context.clock.now(),
      changes: [],
    };
    const result = await write(writeContext);
    await saveChanges(writeContext);
    return result;
  }

  return limitWrites(context.actor.businessId, () => context.database.transaction(writeUnderLock));
}
