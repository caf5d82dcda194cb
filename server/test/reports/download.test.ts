import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Server } from 'node:http';

import express from 'express';

import { sendDownload } from '../../src/http/download';
import { encodeZip } from '../../src/services/export/zip';

let server: Server;

afterEach(() => server.close().closeAllConnections());

/** Serves a ZIP of `listChunks()`, and emits `done` with the error, if any, of each download. */
async function serveZip(listChunks: () => AsyncIterable<Uint8Array>) {
  const downloads = new EventEmitter();
  const app = express().get('/', async (_, response) => {
    const zip = encodeZip([{ name: 'rows.csv', chunks: listChunks() }]);
    const error = await sendDownload(response, 'rows.zip', zip).catch((reason) => reason);
    if (error?.status) response.sendStatus(error.status);
    downloads.emit('done', error);
  });
  server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, downloads };
}

async function* listEndlessChunks() {
  for (;;) yield randomBytes(65_536);
}

describe('sendDownload', () => {
  it('stops reading an endless source, without an error, when the client leaves', async () => {
    const { url, downloads } = await serveZip(listEndlessChunks);
    const response = await fetch(url);

    const [[error]] = await Promise.all([once(downloads, 'done'), response.body.cancel()]);

    expect(error).toBeUndefined();
  });

  it('breaks the connection when the source fails midway', async () => {
    const gate = new EventEmitter();
    const { url } = await serveZip(async function* listFailingChunks() {
      const opening = once(gate, 'open');
      yield randomBytes(262_144);
      await opening;
      throw new Error('the database connection was lost');
    });
    const response = await fetch(url);

    gate.emit('open');

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  it('refuses a ninth download while eight are running', async () => {
    const { url } = await serveZip(listEndlessChunks);
    const responses = [];

    while (responses.length < 9) responses.push(await fetch(url));

    expect(responses.slice(7).map((response) => response.status)).toEqual([200, 429]);
  });
});
