import type { RecordOf } from '@domain/records';

import { html, type Html } from '@/documents/html';
import type { HtmlDocument } from '@/platform/types';
import { colors, tones } from '@/theme';

import type { TimelineEntry, VisitContent } from './timeline';
import type { RecordWording } from './useRecordWording';

export interface RecordDocumentInput {
  title: string;
  businessName: string;
  businessDetails: string;
  petName: string;
  petDetails: string;
  alerts: string;
  entries: readonly TimelineEntry[];
  labels: { vitals: string; prescriptions: string; photo: string };
  wording: RecordWording;
}

type Wordings = Pick<RecordDocumentInput, 'labels' | 'wording'>;

const STYLE = html`<style>
  @page {
    margin: 16mm;
  }
  body {
    font: 11pt/1.45 sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 16pt;
    border-bottom: 2pt solid ${colors.primary};
    padding-bottom: 8pt;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  h1 {
    font-size: 18pt;
    margin-top: 12pt;
  }
  h2 {
    font-size: 13pt;
    break-after: avoid;
  }
  h3 {
    font-size: 9pt;
    margin-top: 8pt;
    text-transform: uppercase;
    color: ${colors.textMuted};
    break-after: avoid;
  }
  p {
    white-space: pre-wrap;
  }
  small {
    color: ${colors.textMuted};
  }
  article {
    margin-top: 12pt;
    padding-top: 12pt;
    border-top: 1pt solid ${colors.border};
  }
  .alerts {
    margin-top: 6pt;
    font-weight: bold;
    color: ${tones.error.text};
  }
</style>`;

function renderSection(title: string, lines: readonly string[]): Html | null {
  if (lines.length === 0) return null;
  return html`<h3>${title}</h3>
    ${lines.map((line) => html`<p>${line}</p>`)}`;
}

function renderPrescriptions(
  prescriptions: readonly RecordOf<'prescription'>[],
  { labels, wording }: Wordings,
): Html | null {
  const lines = prescriptions.map((row) => `${wording.getPrescriptionTitle(row)}: ${row.dosage}`);
  return renderSection(labels.prescriptions, lines);
}

function renderNote(note: RecordOf<'visitNote'>, { wording }: Wordings): Html | null {
  const title = `${wording.getNoteTitle(note)} · ${wording.getEntryByline(note)}`;
  return renderSection(title, [note.text]);
}

function renderPhoto(photo: RecordOf<'attachment'>, { labels, wording }: Wordings): Html | null {
  return renderSection(`${labels.photo} · ${wording.getEntryByline(photo)}`, [photo.caption]);
}

function renderVisit(content: VisitContent, wordings: Wordings): Html {
  const { labels, wording } = wordings;
  const vitals = wording.listVitals(content.visit.vitals).map((row) => `${row.label} ${row.value}`);
  return html`
    <h2>${wording.getVisitTitle(content.visit)}</h2>
    <small>${wording.getVisitByline(content.visit)}</small>
    ${vitals.length > 0 && renderSection(labels.vitals, [vitals.join(' · ')])}
    ${wording.listSections(content).map(({ title, lines }) => renderSection(title, lines))}
    ${renderPrescriptions(content.prescriptions, wordings)}
    ${content.notes.map((note) => renderNote(note, wordings))}
    ${content.attachments.map((photo) => renderPhoto(photo, wordings))}
  `;
}

function renderEntry(entry: TimelineEntry, wordings: Wordings): Html | null {
  switch (entry.type) {
    case 'visit':
      return renderVisit(entry.content, wordings);
    case 'note':
      return renderNote(entry.note, wordings);
    case 'photo':
      return renderPhoto(entry.attachment, wordings);
    case 'prescription':
      return renderPrescriptions([entry.prescription], wordings);
  }
}

export function buildRecordDocument(input: RecordDocumentInput): HtmlDocument {
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${input.title} · ${input.petName}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            <h2>${input.businessName}</h2>
            <small>${input.businessDetails}</small>
          </div>
          <h2>${input.title}</h2>
        </header>
        <h1>${input.petName}</h1>
        <p>${input.petDetails}</p>
        ${input.alerts && html`<p class="alerts">${input.alerts}</p>`}
        ${input.entries.map((entry) => html`<article>${renderEntry(entry, input)}</article>`)}
      </body>
    </html>`;
  return { html: page.markup };
}
