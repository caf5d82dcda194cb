import { listBuckets } from './buckets';

describe('listBuckets', () => {
  it('compares no day with one that the shorter month lacks', () => {
    const march = { from: '2026-03-01', to: '2026-03-31' };

    const buckets = listBuckets(march, { from: '2026-02-01', to: '2026-02-28' }, 'day');

    expect(buckets.slice(27, 29).map((bucket) => bucket.comparisonPeriod)).toEqual([
      { from: '2026-02-28', to: '2026-02-28' },
      null,
    ]);
  });

  it('compares a cut week with as many days', () => {
    const period = { from: '2026-03-14', to: '2026-03-18' };

    const buckets = listBuckets(period, { from: '2026-03-09', to: '2026-03-13' }, 'week');

    expect(buckets.map(({ from, comparisonPeriod }) => [from, comparisonPeriod])).toEqual([
      ['2026-03-14', { from: '2026-03-09', to: '2026-03-10' }],
      ['2026-03-16', { from: '2026-03-11', to: '2026-03-13' }],
    ]);
  });

  it('compares whole months with whole months', () => {
    const period = { from: '2026-03-01', to: '2026-04-30' };

    const buckets = listBuckets(period, { from: '2026-01-01', to: '2026-02-28' }, 'month');

    expect(buckets[1].comparisonPeriod).toEqual({ from: '2026-02-01', to: '2026-02-28' });
  });
});
