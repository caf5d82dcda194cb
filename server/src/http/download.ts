import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

import { ApiError } from '../domain/errors';
import { yieldToWrites } from '../services/concurrency';

/** A client that stops reading would otherwise hold a database connection for ever. */
const IDLE_TIMEOUT_MS = 60_000;
/** Each download holds one of the pool's connections, and sales need the rest. */
const MAX_CONCURRENT_DOWNLOADS = 8;

let downloadCount = 0;

async function* paceChunks<Chunk>(chunks: AsyncIterable<Chunk>): AsyncGenerator<Chunk> {
  for await (const chunk of chunks) {
    yield chunk;
    await yieldToWrites();
  }
}

/**
 * Streams `chunks` at the client's pace, with the media type of `fileName`. It stops reading them
 * when the client leaves, and breaks the connection if they fail.
 */
export async function sendDownload(
  response: Response,
  fileName: string,
  chunks: AsyncIterable<string | Uint8Array>,
): Promise<void> {
  if (downloadCount >= MAX_CONCURRENT_DOWNLOADS) {
    const limit = MAX_CONCURRENT_DOWNLOADS;
    throw new ApiError(429, 'too_many_requests', `${limit} downloads are running`, { limit });
  }

  response.attachment(fileName).set('Cache-Control', 'no-store');
  response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
  downloadCount += 1;
  try {
    await pipeline(paceChunks(chunks), response);
  } catch (error) {
    const hasClientLeft = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientLeft) throw error;
  } finally {
    downloadCount -= 1;
  }
}
