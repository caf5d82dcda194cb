import { readFile } from 'node:fs/promises';

import type { Download, Locator } from '@playwright/test';
import { unzipSync, type Unzipped } from 'fflate';

/** Clicks `button` and answers the file chooser that it opens. */
export async function chooseFile(
  button: Locator,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  const mimeType = name.endsWith('.png') ? 'image/png' : 'text/csv';
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

async function startDownload(button: Locator): Promise<Download> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return download;
}

/** Clicks `button` and returns the text of the file that it downloads. */
export async function downloadText(button: Locator): Promise<string> {
  const download = await startDownload(button);
  return readFile(await download.path(), 'utf8');
}

export async function downloadZip(button: Locator): Promise<{ fileName: string; files: Unzipped }> {
  const download = await startDownload(button);
  return {
    fileName: download.suggestedFilename(),
    files: unzipSync(await readFile(await download.path())),
  };
}
