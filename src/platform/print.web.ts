import { shareTextFile } from './shareTextFile';
import type { HtmlDocument } from './types';

const FRAME_ID = 'print-frame';

/** expo-print would print the whole page, so the document gets a frame of its own. */
export async function printDocument({ html }: HtmlDocument): Promise<void> {
  // print() does not block in every browser, so a frame stays until the next one replaces it.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.tabIndex = -1;
  frame.ariaHidden = 'true';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;

  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** Downloads the document as `<baseName>.html`. A browser writes PDF only from its print dialog. */
export function shareDocument({ html }: HtmlDocument, baseName: string): Promise<void> {
  return shareTextFile({ fileName: `${baseName}.html`, mimeType: 'text/html', text: html });
}
