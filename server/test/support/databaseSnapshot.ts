import { selectRows } from '../../src/database/queries';
import { appContext } from './testServer';

/** A refusal may add to the Owner's list of rejected mutations, which devices then pull. */
const IGNORED_TABLES = ['rejected_mutations', 'changes'];

let snapshotSql: string | undefined;

async function buildSnapshotSql() {
  const tables = await selectRows<{ name: string }>(
    appContext,
    `SELECT table_name::text AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'business_id' AND table_name <> ALL($ignored)`,
    { ignored: IGNORED_TABLES },
  );
  // xmin is the transaction that last wrote the row.
  const tableQueries = tables.map(
    ({ name }) =>
      `SELECT '${name}', count(*) || ' ' || coalesce(sum(xmin::text::bigint), 0)
       FROM ${name} WHERE business_id = $businessId`,
  );
  const businessQuery = `SELECT 'businesses' AS name, (to_jsonb(businesses) - 'version')::text AS state
    FROM businesses WHERE id = $businessId`;
  return [businessQuery, ...tableQueries].join(' UNION ALL ');
}

/** Returns, by table, a value that changes when a row of the business is written or deleted. */
export async function takeSnapshot(businessId: string) {
  snapshotSql ??= await buildSnapshotSql();
  const rows = await selectRows<{ name: string; state: string }>(appContext, snapshotSql, {
    businessId,
  });
  return Object.fromEntries(rows.map(({ name, state }) => [name, state]));
}
