import path from 'node:path';

import { config as loadEnvironmentFile } from 'dotenv';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

loadEnvironmentFile({ path: path.join(ROOT_DIRECTORY, '.env'), quiet: true });

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 4010);
export const SMTP_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

const postgresUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';
export const DATABASE_URL =
  process.env.E2E_DATABASE_URL ?? new URL('/pawtally_e2e', postgresUrl).href;
