import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

interface QueryContext {
  database: Sequelize;
  transaction?: Transaction;
}

type QueryParameters = Record<string, unknown>;

/** Runs `sql`, in which `$name` is bound to `parameters.name`. */
export function selectRows<Row extends object>(
  { database, transaction }: QueryContext,
  sql: string,
  parameters: QueryParameters,
): Promise<Row[]> {
  return database.query<Row>(sql, { type: QueryTypes.SELECT, bind: parameters, transaction });
}

/** For a query that always returns one row, such as an aggregate without GROUP BY. */
export async function selectRow<Row extends object>(
  context: QueryContext,
  sql: string,
  parameters: QueryParameters,
): Promise<Row> {
  const [row] = await selectRows<Row>(context, sql, parameters);
  if (!row) throw new Error(`query returned no row: ${sql}`);
  return row;
}

export async function executeStatement(
  { database, transaction }: QueryContext,
  sql: string,
  parameters: QueryParameters,
): Promise<void> {
  await database.query(sql, { type: QueryTypes.RAW, bind: parameters, transaction });
}
