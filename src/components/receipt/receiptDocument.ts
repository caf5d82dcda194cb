import { sumAmounts } from '@domain/money';

import { html, type Html } from '@/documents/html';
import type { HtmlDocument } from '@/platform/types';

import type { Receipt } from './buildReceipt';
import type { AmountRow } from './totalRows';

export const PAPER_SIZES = ['58mm', '80mm', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

interface Paper {
  widthMm: number;
  /** Omitted for a roll, whose page is as long as its receipt. */
  heightMm?: number;
  /** A roll's margin is the edge that its print head does not reach. */
  marginMm: number;
  fontSizeMm: number;
}

const PAPERS: Record<PaperSize, Paper> = {
  '58mm': { widthMm: 58, marginMm: 5, fontSizeMm: 2.8 },
  '80mm': { widthMm: 80, marginMm: 4, fontSizeMm: 3.2 },
  a4: { widthMm: 210, heightMm: 297, marginMm: 20, fontSizeMm: 3.8 },
};

const LINE_HEIGHT_EM = 1.4;
/** Above the average of a sans-serif font, to leave room for wrapping at word boundaries. */
const CHARACTER_WIDTH_EM = 0.6;
/** The larger heading and total, and the space around the rules, in lines. */
const EXTRA_LINE_COUNT = 9;

/** CSS has no page size that follows the content, so a roll's length is estimated. */
function estimateRollHeightMm(receipt: Receipt, paper: Paper): number {
  const { businessName, headerLines, stamp, details, lines, totals, total, payments } = receipt;
  const rows = [...details, ...lines, ...totals, total, ...payments];
  const texts = [
    businessName,
    ...headerLines,
    stamp ?? '',
    ...rows.map(({ label, value }) => `${label}  ${value}`),
    ...lines.map((line) => line.caption),
    ...receipt.footer.split('\n'),
  ];
  const columnCount =
    (paper.widthMm - 2 * paper.marginMm) / (paper.fontSizeMm * CHARACTER_WIDTH_EM);
  const lineCount = sumAmounts(
    texts.map((text) => Math.max(1, Math.ceil(text.length / columnCount))),
  );
  return Math.ceil(
    (lineCount + EXTRA_LINE_COUNT) * paper.fontSizeMm * LINE_HEIGHT_EM + 2 * paper.marginMm,
  );
}

function renderRow({ label, value }: AmountRow, className = 'amount'): Html {
  return html`<div class="row ${className}"><span>${label}</span><span>${value}</span></div>`;
}

function renderLine(line: Receipt['lines'][number]): Html {
  return html`${renderRow(line, 'amount item')}
    <div class="caption">${line.caption}</div>`;
}

function renderBody(receipt: Receipt): Html {
  return html`
    <section class="centered">
      <h1>${receipt.businessName}</h1>
      ${receipt.headerLines.map((line) => html`<div>${line}</div>`)}
      ${receipt.stamp && html`<div class="stamp">${receipt.stamp}</div>`}
    </section>
    <section>${receipt.details.map((row) => renderRow(row, 'detail'))}</section>
    <section>${receipt.lines.map(renderLine)}</section>
    <section>
      ${receipt.totals.map((row) => renderRow(row))} ${renderRow(receipt.total, 'amount total')}
      ${receipt.payments.map((row) => renderRow(row))}
    </section>
    <section class="centered">
      ${receipt.footer.split('\n').map((line) => html`<div>${line}</div>`)}
    </section>
  `;
}

/** Black on white, because thermal printers have no greys. */
export function renderReceiptDocument(receipt: Receipt, paperSize: PaperSize): HtmlDocument {
  const paper = PAPERS[paperSize];
  const { widthMm, marginMm, fontSizeMm } = paper;
  const heightMm = paper.heightMm ?? estimateRollHeightMm(receipt, paper);
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${receipt.number}</title>
        <style>
          @page {
            size: ${widthMm}mm ${heightMm}mm;
            margin: ${marginMm}mm;
          }
          body {
            max-width: ${widthMm - 2 * marginMm}mm;
            margin: 0 auto;
            font: ${fontSizeMm}mm/${LINE_HEIGHT_EM} sans-serif;
            overflow-wrap: break-word;
          }
          h1 {
            margin: 0;
            font-size: 1.4em;
          }
          section {
            padding: 0.5em 0;
          }
          section + section {
            border-top: 1px dashed;
          }
          .centered {
            text-align: center;
          }
          .stamp {
            margin-top: 0.4em;
            border: 2px solid;
            font-weight: bold;
            text-transform: uppercase;
          }
          .row {
            display: flex;
            justify-content: space-between;
            break-inside: avoid;
          }
          .row span {
            min-width: 0;
          }
          .row span + span {
            margin-left: 0.8em;
            text-align: right;
          }
          .amount span + span,
          .detail span:first-child {
            flex: none;
          }
          .item,
          .total {
            font-weight: bold;
          }
          .total {
            font-size: 1.2em;
          }
          .caption {
            font-size: 0.9em;
          }
        </style>
      </head>
      <body>
        ${renderBody(receipt)}
      </body>
    </html>`;
  return { html: page.markup, pageSize: { widthMm, heightMm, marginMm } };
}
