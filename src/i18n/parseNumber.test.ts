import { parseAmount, parseDecimal } from './parseNumber';

describe('parseDecimal', () => {
  it.each([
    ['38,5', 'en', 38.5],
    ['38.5', 'en', 38.5],
    ['38,5', 'id', 38.5],
    ['38.5', 'id', 38.5],
    [',5', 'id', 0.5],
    ['12.', 'en', 12],
    ['0,250', 'en', 0.25],
    ['1,234.5', 'id', 1234.5],
    ['1.234,5', 'en', 1234.5],
    ['1.234.567', 'en', 1_234_567],
    [' 1 234 ', 'en', 1234],
    ['−2,5', 'id', -2.5],
  ])('reads %j in %s as %d', (text, language, expected) => {
    expect(parseDecimal(text, language, 3)).toBe(expected);
  });

  it.each([
    ['1,250', 'en', 1250],
    ['1,250', 'id', 1.25],
    ['1.250', 'en', 1.25],
    ['1.250', 'id', 1250],
  ])('resolves the ambiguous %j by the language %s', (text, language, expected) => {
    expect(parseDecimal(text, language, 3)).toBe(expected);
  });

  it.each(['', '-', '.', 'abc', '1e3', '1,2,3', '1.234.5', '12,34.5', '0.1234', '9'.repeat(20)])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text, 'en', 3)).toBeNull();
    },
  );
});

describe('parseAmount', () => {
  it('converts to minor units without floating-point error', () => {
    expect(parseAmount('19.99', 'en', 2)).toBe(1999);
  });

  it('reads either separator as grouping when the currency has no decimals', () => {
    expect(parseAmount('100.000', 'en', 0)).toBe(100_000);
  });

  it('rejects more decimals than the currency has', () => {
    expect(parseAmount('12.345', 'en', 2)).toBeNull();
  });
});
