import { Client, escapeIdentifier } from 'pg';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Connects to the same server's `postgres` database, which can create and drop the others. */
async function connectToServer(databaseUrl: string): Promise<Client> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '/postgres';
  const client = new Client({ connectionString: serverUrl.href, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${serverUrl.host} (${message || code}). Start it, or set DATABASE_URL in .env.`,
    );
  }
  return client;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const client = await connectToServer(databaseUrl);
  try {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const client = await connectToServer(databaseUrl);
  try {
    await client.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
    );
  } finally {
    await client.end();
  }
}
