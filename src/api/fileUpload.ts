import type { Bytes } from '@/platform/types';

/** A file takes longer to send than a JSON body. */
export const UPLOAD_TIMEOUT_MS = 120_000;

interface FileRequestOptions {
  body: string;
  bodySerializer: () => Bytes;
  headers: Record<string, string>;
}

/** OpenAPI types a binary body as a string, so the bytes come from the serializer. */
export function createFileRequest(bytes: Bytes): FileRequestOptions {
  return {
    body: '',
    bodySerializer: () => bytes,
    headers: { 'Content-Type': 'application/octet-stream' },
  };
}
