import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

/** A client that stops reading would otherwise hold a database connection for ever. */
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Streams `chunks` at the client's pace, with the media type of `fileName`. It stops reading them
 * when the client leaves, and breaks the connection if they fail.
 */
export async function sendDownload(
  response: Response,
  fileName: string,
  chunks: AsyncIterable<string | Uint8Array>,
): Promise<void> {
  response.attachment(fileName).set('Cache-Control', 'no-store');
  response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
  try {
    await pipeline(chunks, response);
  } catch (error) {
    const hasClientLeft = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientLeft) throw error;
  }
}
