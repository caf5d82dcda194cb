import { createFileWriter } from './fileWriter';
import type { Bytes } from './types';

const IDLE_TIMEOUT_MS = 20_000;
// A ZIP archive without a comment ends with a 22-byte record that starts with this signature.
const ZIP_END_RECORD_LENGTH = 22;
const ZIP_END_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

export interface DownloadRequest {
  fetch: typeof fetch;
  url: string;
  token: string;
  fileName: string;
  mimeType: string;
  /** Aborting it cancels the download. */
  signal?: AbortSignal;
  /** Exports are streamed, so their total size is unknown. */
  onProgress?: (receivedByteCount: number) => void;
}

export type DownloadResult = 'completed' | 'cancelled';

/** The server refused the request. Network failures and timeouts are other errors. */
export class DownloadRefusedError extends Error {
  readonly status: number;

  constructor(status: number, responseText: string) {
    super(`Download failed with status ${status}: ${responseText}`);
    this.name = 'DownloadRefusedError';
    this.status = status;
  }
}

/** Streams a response into a file, and shares the file only if all of it arrived. */
export async function downloadFile(request: DownloadRequest): Promise<DownloadResult> {
  const writer = createFileWriter(request.fileName, request.mimeType);
  let receivedByteCount = 0;
  let lastBytes: number[] = [];

  try {
    await receiveChunks(request, (chunk) => {
      writer.write(chunk);
      receivedByteCount += chunk.length;
      lastBytes = [...lastBytes, ...chunk.subarray(-ZIP_END_RECORD_LENGTH)].slice(
        -ZIP_END_RECORD_LENGTH,
      );
      request.onProgress?.(receivedByteCount);
    });
    // A proxy can end an interrupted stream as if it were complete.
    if (request.mimeType === 'application/zip' && !isZipEndRecord(lastBytes)) {
      throw new Error(`ZIP archive is truncated after ${receivedByteCount} bytes`);
    }
  } catch (error) {
    writer.discard();
    if (request.signal?.aborted) {
      return 'cancelled';
    }
    throw error;
  }

  await writer.share();
  return 'completed';
}

function isZipEndRecord(bytes: number[]): boolean {
  return ZIP_END_SIGNATURE.every((signatureByte, index) => bytes[index] === signatureByte);
}

async function receiveChunks(
  { fetch, url, token, signal }: DownloadRequest,
  onChunk: (chunk: Bytes) => void,
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);

  try {
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${token}` },
      signal: signal ? AbortSignal.any([signal, controller.signal]) : controller.signal,
    });
    if (!response.ok || !response.body) {
      throw new DownloadRefusedError(response.status, await response.text());
    }

    const reader = response.body.getReader();
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      onChunk(result.value);
    }
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    clearTimeout(idleTimer);
  }
}
