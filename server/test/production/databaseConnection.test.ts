import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { createDatabase } from '../../src/database/connection';

function encodeMessage(type: string, body: string) {
  const length = Buffer.alloc(4);
  length.writeInt32BE(4 + body.length);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(body)]);
}

const AUTHENTICATION_OK = encodeMessage('R', '\0\0\0\0');
const READY_FOR_QUERY = encodeMessage('Z', 'I');
const SHUTDOWN_NOTICE = encodeMessage('E', 'SFATAL\0C57P01\0Mterminating connection\0\0');

it('fails the query, not the process, when PostgreSQL shuts down as a connection opens', async () => {
  const postgres = createServer((socket) => {
    socket.once('data', () =>
      socket.end(Buffer.concat([AUTHENTICATION_OK, READY_FOR_QUERY, SHUTDOWN_NOTICE])),
    );
  });
  await once(postgres.listen(0, '127.0.0.1'), 'listening');
  const { port } = postgres.address() as AddressInfo;
  const database = createDatabase(`postgres://postgres@127.0.0.1:${port}/pawtally`);

  await expect(database.query('SELECT 1')).rejects.toThrow('not queryable');

  await database.close();
  postgres.close();
});
