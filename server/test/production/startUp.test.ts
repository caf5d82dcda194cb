import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/localDatabase';
import { buildEnvironment, runEntryPoint, startServerProcess } from '../support/serverProcess';
import { getTestDatabaseUrl } from '../support/testDatabase';

it('refuses to start and names the missing configuration', async () => {
  const start = runEntryPoint('index.js', { DATABASE_URL: getTestDatabaseUrl(), PORT: '4000' });

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: 'Missing or invalid environment variables: SMTP_URL, MAIL_FROM\n',
  });
});

describe('on an empty database', () => {
  const databaseUrl = `${getTestDatabaseUrl()}_empty`;

  beforeEach(() => createDatabaseIfMissing(databaseUrl));
  afterEach(() => dropDatabase(databaseUrl));

  it('refuses to start with pending migrations', async () => {
    const start = runEntryPoint('index.js', await buildEnvironment(databaseUrl));

    await expect(start).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('migrations are pending'),
    });
  });

  it('is healthy after migrating', async () => {
    await runEntryPoint('migrate.js', { DATABASE_URL: databaseUrl });
    const server = await startServerProcess(databaseUrl);

    const response = await server.request.get('/health');
    await server.stop();

    expect(response.body).toEqual({ status: 'ok' });
  });
});

it('serves a deep link of the web build under a policy that allows only its own scripts', async () => {
  const webDirectory = mkdtempSync(path.join(tmpdir(), 'pawtally-web-'));
  writeFileSync(path.join(webDirectory, 'index.html'), '<title>Pawtally</title>');
  const server = await startServerProcess(getTestDatabaseUrl(), { WEB_DIRECTORY: webDirectory });

  const response = await server.request.get('/app/reports/sales');
  await server.stop();

  expect(response).toMatchObject({
    text: '<title>Pawtally</title>',
    headers: { 'content-security-policy': expect.stringContaining("script-src 'self';") },
  });
});
