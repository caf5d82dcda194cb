import { createNumberFormat } from './numberFormat';

const rupiah = createNumberFormat('en', 'IDR', 0);

it('joins the symbol and the digits with a no-break space', () => {
  expect(rupiah.money(11_840_200)).toBe('Rp\u00A011,840,200');
});

it('groups digits by the language', () => {
  expect(createNumberFormat('id', 'IDR', 0).amount(11_840_200)).toBe('11.840.200');
});

it('shows minor units as decimals', () => {
  expect(createNumberFormat('en', 'USD', 2).money(123_450)).toBe('$1,234.50');
});

it('puts a true minus sign before the symbol', () => {
  expect(rupiah.money(-5000)).toBe('−Rp\u00A05,000');
});

it('prefixes a positive signed amount with a plus', () => {
  expect(rupiah.amount(5000, { signed: true })).toBe('+5,000');
});

it.each([
  [999, '999'],
  [231_240_000, '231.2M'],
  [999_960, '1M'],
  [-28_000_000, '−28M'],
])('abbreviates %d as %s', (minorUnits, expected) => {
  expect(rupiah.amount(minorUnits, { compact: true })).toBe(expected);
});

it('omits the sign of a value that rounds to zero', () => {
  expect(rupiah.percent(-0.01)).toBe('0%');
});
