import { createFileWriter } from './fileWriter';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Saves `text` as UTF-8, then opens the share sheet or the browser's download. */
export async function shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const writer = createFileWriter(fileName, mimeType);
  writer.write(new TextEncoder().encode(text));
  await writer.share();
}
