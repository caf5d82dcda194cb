import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { migrations } from '../migrations';

export function createMigrator(database: Sequelize): Umzug {
  return new Umzug({
    // PostgreSQL runs a multi-statement query as one transaction, so a migration applies whole.
    migrations: migrations.map(({ name, sql }) => ({ name, up: () => database.query(sql) })),
    storage: new SequelizeStorage({ sequelize: database, tableName: 'migrations' }),
    logger: undefined,
  });
}

export async function assertNoPendingMigrations(database: Sequelize): Promise<void> {
  const pendingMigrations = await createMigrator(database).pending();
  if (pendingMigrations.length > 0) {
    throw new Error(
      `${pendingMigrations.length} migrations are pending. Run "npm run migrate" first.`,
    );
  }
}
