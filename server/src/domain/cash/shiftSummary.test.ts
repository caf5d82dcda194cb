import { calculateCarriedCash, summarizeShift } from './shiftSummary';

describe('summarizeShift', () => {
  const sale = {
    kind: 'sale',
    total: 210_900,
    payments: [
      { method: 'ewallet', amount: 100_000, change: 0 },
      { method: 'cash', amount: 150_000, change: 39_100 },
    ],
  };

  it('expects cash net of change and expenses', () => {
    const summary = summarizeShift({
      shift: { openingCash: 500_000, countedCash: 585_000 },
      sales: [sale],
      entries: [{ amount: -25_000 }],
    });

    expect(summary).toMatchObject({ expectedCash: 585_900, difference: -900 });
  });

  it('has no difference before the count', () => {
    const summary = summarizeShift({
      shift: { openingCash: 500_000, countedCash: null },
      sales: [sale],
      entries: [],
    });

    expect(summary.difference).toBeNull();
  });
});

describe('calculateCarriedCash', () => {
  const lastShift = {
    openedAt: '2026-03-15T01:00:00Z',
    closedAt: '2026-03-15T14:00:00Z',
    countedCash: 900_000,
  };
  const deposit = {
    account: 'cash',
    cashClass: 'transfer',
    shiftId: null,
    amount: -400_000,
    createdAt: '2026-03-15T15:00:00Z',
  };

  it('subtracts a deposit made after the last count', () => {
    expect(calculateCarriedCash([lastShift], [deposit])).toBe(500_000);
  });

  it("ignores an entry of another drawer's shift", () => {
    expect(calculateCarriedCash([lastShift], [{ ...deposit, shiftId: 'other' }])).toBe(900_000);
  });

  it('returns null before the first count', () => {
    expect(calculateCarriedCash([], [deposit])).toBeNull();
  });
});
