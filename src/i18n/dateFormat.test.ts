import { createDateFormat } from './dateFormat';

const jakarta = createDateFormat('en', 'Asia/Jakarta');

it("shows an instant in the branch's time zone", () => {
  expect(jakarta.dateTime('2026-12-31T18:30:00Z')).toBe('1 Jan 2027, 01:30');
});

it('does not shift a calendar date', () => {
  expect(createDateFormat('en', 'Pacific/Honolulu').date('2026-12-01')).toBe('1 Dec 2026');
});

it('words dates in Indonesian', () => {
  expect(createDateFormat('id', 'UTC').date('2026-12-19', 'long')).toBe('Sabtu, 19 Desember 2026');
});

it('names the year of a range once', () => {
  expect(jakarta.dateRange('2026-11-01', '2026-12-19')).toBe('1 Nov – 19 Dec 2026');
});

it.each([
  ['2026-12-19T09:59:30Z', 'just now'],
  ['2026-12-19T09:55:00Z', '5 minutes ago'],
])('words %s relative to 10:00 as %j', (instant, expected) => {
  expect(jakarta.relativeTime(instant, '2026-12-19T10:00:00Z')).toBe(expected);
});
