import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import { createFileWriter } from './fileWriter';
import type { HtmlDocument } from './types';

const POINTS_PER_MM = 72 / 25.4;
const A4_PAGE_SIZE = { widthMm: 210, heightMm: 297, marginMm: 16 };

export async function printDocument(htmlDocument: HtmlDocument): Promise<void> {
  try {
    await printAsync(getPrintOptions(htmlDocument));
  } catch (error) {
    if (!isPrintCancellation(error)) {
      throw error;
    }
  }
}

/** Shares the document as `<baseName>.pdf`. */
export async function shareDocument(htmlDocument: HtmlDocument, baseName: string): Promise<void> {
  const { uri } = await printToFileAsync(getPrintOptions(htmlDocument));
  const renderedFile = new File(uri);
  const writer = createFileWriter(`${baseName}.pdf`, 'application/pdf');
  writer.write(await renderedFile.bytes());
  renderedFile.delete();
  await writer.share();
}

function getPrintOptions({ html, pageSize = A4_PAGE_SIZE }: HtmlDocument): FilePrintOptions {
  const margin = Math.round(pageSize.marginMm * POINTS_PER_MM);
  return {
    html,
    width: Math.round(pageSize.widthMm * POINTS_PER_MM),
    height: Math.round(pageSize.heightMm * POINTS_PER_MM),
    // iOS takes its margins from this option, and Android from the `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

// iOS rejects when the user closes the print dialog.
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
