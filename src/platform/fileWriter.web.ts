import { sanitizeFileName } from './sanitizeFileName';
import type { Bytes, FileWriter } from './types';

// Browsers read the object URL after click() returns.
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createFileWriter(fileName: string, mimeType: string): FileWriter {
  let chunks: Bytes[] = [];

  return {
    write(chunk) {
      chunks.push(chunk);
    },

    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
      link.download = sanitizeFileName(fileName);
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },

    discard() {
      chunks = [];
    },
  };
}
