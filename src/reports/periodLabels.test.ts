import { createDateFormat } from '@/i18n/dateFormat';

import { formatComparisonPeriod, formatPeriod } from './periodLabels';

const format = createDateFormat('en', 'Asia/Jakarta');

it.each([
  ['2026-12-01', '2026-12-31', 'December 2026'],
  ['2026-12-01', '2026-12-11', '1–11 Dec 2026'],
  ['2026-12-11', '2026-12-11', '11 Dec 2026'],
  ['2026-12-13', '2027-01-11', '13 Dec 2026 – 11 Jan 2027'],
])('names %s to %s as %s', (from, to, expectedLabel) => {
  expect(formatPeriod(format, { from, to })).toBe(expectedLabel);
});

it.each([
  ['2026-11-01', '2026-11-30', 'November'],
  ['2025-12-01', '2025-12-31', 'December 2025'],
])('names the comparison of December 2026 with %s to %s as %s', (from, to, expectedLabel) => {
  const period = { from: '2026-12-01', to: '2026-12-31' };

  expect(formatComparisonPeriod(format, { period, comparisonPeriod: { from, to } })).toBe(
    expectedLabel,
  );
});
