import pg, { Client, types, type ClientConfig } from 'pg';
import { Sequelize } from 'sequelize';

import { initModels } from '../models';

/**
 * Sequelize listens for a connection's errors only a tick after it opens. A shutdown notice that
 * arrives in the same packet as the handshake would be an unhandled event, and end the process.
 */
class PooledClient extends Client {
  constructor(config: ClientConfig) {
    super(config);
    // The error surfaces anyway: the connection's next query fails.
    this.on('error', () => undefined);
  }
}

function setTypeParsers(connection: unknown): void {
  // BIGINT, NUMERIC, SUM and COUNT would otherwise arrive as strings.
  const client = connection as Client;
  client.setTypeParser(types.builtins.INT8, Number);
  client.setTypeParser(types.builtins.NUMERIC, Number);
}

export function createDatabase(databaseUrl: string): Sequelize {
  const database = new Sequelize(databaseUrl, {
    dialectModule: { ...pg, Client: PooledClient },
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 20 },
    hooks: { afterConnect: setTypeParsers },
  });
  initModels(database);
  return database;
}
