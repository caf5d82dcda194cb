import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './sanitizeFileName';
import type { FileWriter } from './types';

export function createFileWriter(fileName: string, mimeType: string): FileWriter {
  // The file outlives share(): on Android the receiving app reads it after the sheet closes.
  const file = new File(Paths.cache, 'shared', sanitizeFileName(fileName));
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);

  return {
    write: (chunk) => handle.writeBytes(chunk),

    async share() {
      handle.close();
      await shareAsync(file.uri, { mimeType, dialogTitle: file.name });
    },

    discard() {
      handle.close();
      file.delete();
    },
  };
}
