import type { Schemas } from '@/api/types';
import type { Wording } from '@/reports/definition';
import { formatPeriod } from '@/reports/periodLabels';
import { getEntryRule, getEntryState, getEntryTitle } from '@/reports/statementEntries';
import { FEE_STATEMENT, isLevel, listStatementAmounts } from '@/reports/statements';
import { colors } from '@/theme/colors';

import { html } from './html';

interface StatementHeading {
  businessName: string;
  branchName: string;
}

const STYLES = html`
  <style>
    @page {
      margin: 16mm;
    }
    body {
      margin: 0;
      font: 12px/1.45 sans-serif;
      color: ${colors.text};
    }
    h1 {
      margin: 4px 0;
      font-size: 22px;
    }
    p {
      margin: 0;
      color: ${colors.textMuted};
    }
    table {
      width: 100%;
      margin-top: 20px;
      border-collapse: collapse;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 6px 8px;
      border-bottom: 1px solid ${colors.border};
      text-align: left;
      overflow-wrap: anywhere;
    }
    th {
      color: ${colors.textMuted};
    }
    .summary {
      width: 60%;
    }
    .level {
      font-weight: bold;
    }
    .amount {
      text-align: right;
    }
    .amount,
    .date {
      white-space: nowrap;
    }
  </style>
`;

export function renderDoctorStatement(
  { doctorName, totals, entries }: Schemas['DoctorStatement'],
  { businessName, branchName }: StatementHeading,
  wording: Wording,
): string {
  const { t, format, period, getBranchName } = wording;
  const title = t('reports.fees.statementOf', { name: doctorName });

  const summaryRows = listStatementAmounts(FEE_STATEMENT, totals).map(
    (line) => html`
      <tr class="${isLevel(line) && 'level'}">
        <td>${t(`reports.figures.${line.figure}`)}</td>
        <td class="amount">${format.money(line.amount)}</td>
      </tr>
    `,
  );
  const entryRows = entries.map(
    (entry) => html`
      <tr>
        <td class="date">${format.date(entry.businessDate)}</td>
        <td>${getEntryTitle(entry, wording)}</td>
        <td>${getEntryRule(entry, wording)}</td>
        <td>${getBranchName(entry.branchId)}</td>
        <td>${getEntryState(entry, wording)}</td>
        <td class="amount">${format.amount(entry.amount)}</td>
      </tr>
    `,
  );

  return html`<!doctype html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <p>${businessName}</p>
        <h1>${title}</h1>
        <p>${formatPeriod(format, period)} · ${branchName}</p>
        <table class="summary">
          ${summaryRows}
        </table>
        <table>
          <thead>
            <tr>
              <th>${t('common.date')}</th>
              <th>${t('reports.views.service')}</th>
              <th>${t('reports.fees.rule')}</th>
              <th>${t('common.branch')}</th>
              <th>${t('common.status')}</th>
              <th class="amount">${t('common.amount')}</th>
            </tr>
          </thead>
          <tbody>
            ${entryRows}
          </tbody>
        </table>
      </body>
    </html>`.markup;
}
