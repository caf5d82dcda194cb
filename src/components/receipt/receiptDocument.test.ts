import type { Receipt } from './buildReceipt';
import { renderReceiptDocument } from './receiptDocument';

function createReceipt(text: string, lineCount = 1): Receipt {
  const row = { label: text, value: text };
  return {
    number: text,
    businessName: text,
    headerLines: [text],
    stamp: text,
    details: [row],
    lines: Array.from({ length: lineCount }, () => ({ ...row, id: '', caption: text })),
    totals: [row],
    total: row,
    payments: [row],
    footer: text,
  };
}

it("prints users' text as text in every part", () => {
  const { html } = renderReceiptDocument(createReceipt('<b>Tom & Jerry</b>'), '80mm');

  expect(html).toContain('&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it.each([
  ['58mm', 58],
  ['80mm', 80],
  ['a4', 210],
] as const)('sets the page width for %s', (paperSize, widthMm) => {
  const { html, pageSize } = renderReceiptDocument(createReceipt('Kibble'), paperSize);

  expect(pageSize?.widthMm).toBe(widthMm);
  expect(html).toContain(`size: ${widthMm}mm`);
});

it('makes a roll long enough for 200 lines and their captions', () => {
  const { pageSize } = renderReceiptDocument(createReceipt('Kibble', 200), '80mm');

  expect(pageSize?.heightMm).toBeGreaterThan(1_792);
});
