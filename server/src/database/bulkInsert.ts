import type {
  Attributes,
  CreationAttributes,
  Model,
  ModelStatic,
  Sequelize,
  Transaction,
} from 'sequelize';

import { executeStatement } from './queries';

/** Returns `rows` as JSON for `json_populate_recordset`, with the model's default values. */
export function serializeColumns(
  model: ModelStatic<Model>,
  rows: readonly Record<string, unknown>[],
): string {
  const attributes = Object.entries(model.getAttributes());
  const toColumns = (row: Record<string, unknown>): object =>
    Object.fromEntries(
      attributes.map(([key, { field, defaultValue }]) => [
        field,
        row[key] === undefined ? defaultValue : row[key],
      ]),
    );
  return JSON.stringify(rows.map(toColumns));
}

/**
 * Like `bulkCreate`, without the cost of a model instance for each row. A row whose id is stored
 * updates `updatedKeys`; without them it fails.
 */
export async function insertRows<Row extends Model>(
  context: { database: Sequelize; transaction: Transaction },
  model: ModelStatic<Row>,
  rows: readonly (CreationAttributes<Row> & { id: string })[],
  updatedKeys: readonly (keyof Attributes<Row>)[] = [],
): Promise<void> {
  if (rows.length === 0) return;

  const assignments = updatedKeys
    .map((key) => model.getAttributes()[key].field)
    .map((column) => `${column} = excluded.${column}`);
  await executeStatement(
    context,
    `INSERT INTO ${model.tableName}
     SELECT * FROM json_populate_recordset(NULL::${model.tableName}, $rows)
     ${assignments.length > 0 ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}` : ''}`,
    { rows: serializeColumns(model, rows) },
  );
}
