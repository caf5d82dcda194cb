import { findPeriodError, getComparisonPeriod, getPresetPeriod } from './periods';

describe('getPresetPeriod', () => {
  it.each([
    ['today', '2026-03-18', '2026-03-18'],
    ['yesterday', '2026-03-17', '2026-03-17'],
    ['thisWeek', '2026-03-16', '2026-03-18'],
    ['thisMonth', '2026-03-01', '2026-03-18'],
    ['lastMonth', '2026-02-01', '2026-02-28'],
    ['last30Days', '2026-02-17', '2026-03-18'],
    ['last90Days', '2025-12-19', '2026-03-18'],
    ['thisYear', '2026-01-01', '2026-03-18'],
  ])('gives %s on Wednesday 18 March', (preset, from, to) => {
    expect(getPresetPeriod(preset, '2026-03-18')).toEqual({ from, to });
  });
});

describe('getComparisonPeriod', () => {
  it.each([
    ['a whole month', '2026-02-01', '2026-02-28', '2026-01-01', '2026-01-31'],
    ['a quarter', '2026-04-01', '2026-06-30', '2026-01-01', '2026-03-31'],
    ['a month so far', '2026-03-01', '2026-03-16', '2026-02-01', '2026-02-16'],
    ['more days than the month before has', '2026-03-01', '2026-03-30', '2026-02-01', '2026-02-28'],
    ['any other range', '2026-03-10', '2026-03-16', '2026-03-03', '2026-03-09'],
  ])('finds the period before %s', (_, from, to, expectedFrom, expectedTo) => {
    const period = getComparisonPeriod({ from, to }, 'previousPeriod');

    expect(period).toEqual({ from: expectedFrom, to: expectedTo });
  });

  it.each([
    ['a range', '2026-03-10', '2026-03-16', '2025-03-10', '2025-03-16'],
    ['February after a leap year', '2025-02-01', '2025-02-28', '2024-02-01', '2024-02-29'],
    ['a leap day', '2024-02-29', '2024-02-29', '2023-02-28', '2023-02-28'],
  ])('finds the year before %s', (_, from, to, expectedFrom, expectedTo) => {
    const period = getComparisonPeriod({ from, to }, 'lastYear');

    expect(period).toEqual({ from: expectedFrom, to: expectedTo });
  });
});

describe('findPeriodError', () => {
  it('accepts exactly ten years', () => {
    expect(findPeriodError({ from: '2016-01-01', to: '2025-12-31' })).toBeNull();
  });

  it('refuses one day more', () => {
    expect(findPeriodError({ from: '2016-01-01', to: '2026-01-01' }).code).toBe('range_too_long');
  });

  it('refuses a reversed range', () => {
    expect(findPeriodError({ from: '2026-03-02', to: '2026-03-01' }).code).toBe('reversed_range');
  });
});
