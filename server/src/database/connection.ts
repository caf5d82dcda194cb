import { types, type Client } from 'pg';
import { Sequelize } from 'sequelize';

import { initModels } from '../models';

function setTypeParsers(connection: unknown): void {
  // BIGINT, NUMERIC, SUM and COUNT would otherwise arrive as strings.
  const client = connection as Client;
  client.setTypeParser(types.builtins.INT8, Number);
  client.setTypeParser(types.builtins.NUMERIC, Number);
}

export function createDatabase(databaseUrl: string): Sequelize {
  const database = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 20 },
    hooks: { afterConnect: setTypeParsers },
  });
  initModels(database);
  return database;
}
