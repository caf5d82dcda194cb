import { calculateMargin, sumComponentAmounts } from './itemPricing';

const TAX_ADDED = { taxRate: 11, pricesIncludeTax: false };

describe('calculateMargin', () => {
  it('is a share of the price', () => {
    const margin = calculateMargin({ price: 90_000, cost: 60_000 }, TAX_ADDED);

    expect(margin).toEqual({ profit: 30_000, percent: 33.3 });
  });

  it('leaves out the tax of an inclusive price', () => {
    const taxIncluded = { taxRate: 11, pricesIncludeTax: true };

    const margin = calculateMargin({ price: 111_000, cost: 60_000 }, taxIncluded);

    expect(margin).toEqual({ profit: 40_000, percent: 40 });
  });

  it('has no percentage for a free item', () => {
    expect(calculateMargin({ price: 0, cost: 500 }, TAX_ADDED).percent).toBeNull();
  });
});

describe('sumComponentAmounts', () => {
  it.each([
    ['service', 160_000],
    ['drug', 8_000],
  ])('totals two of a %s as %d', (type, expectedAmount) => {
    const getItem = () => ({ type, price: 80_000, cost: 4_000 });

    expect(sumComponentAmounts([{ itemId: 'a', qty: 2 }], getItem)).toBe(expectedAmount);
  });
});
