import { calculateSaleTotals } from './saleTotals';

function calculateTestTotals(lines: object[], fields: object = {}) {
  return calculateSaleTotals({
    taxRate: 11,
    pricesIncludeTax: false,
    roundingIncrement: 1,
    orderDiscount: 0,
    lines: lines.map((line) => ({ qty: 1, price: 0, discount: 0, ...line })),
    ...fields,
  });
}

it('taxes what is left after the order discount', () => {
  const totals = calculateTestTotals([{ price: 200_000 }], { orderDiscount: 20_000 });

  expect(totals).toMatchObject({ subtotal: 180_000, tax: 19_800, total: 199_800 });
});

it('takes tax out of an inclusive price and of its discount', () => {
  const totals = calculateTestTotals([{ price: 111_000 }], {
    orderDiscount: 11_100,
    pricesIncludeTax: true,
  });

  expect(totals).toMatchObject({
    grossSales: 100_000,
    discounts: 10_000,
    netSales: 90_000,
    tax: 9_900,
    total: 99_900,
  });
});

it('rounds tax once and allocates it to the lines', () => {
  const line = { price: 50_000 };

  const totals = calculateTestTotals([line, line, line], { orderDiscount: 10_000 });

  expect(totals).toMatchObject({
    tax: 15_400,
    lines: [
      { discounts: 3_334, tax: 5_133 },
      { discounts: 3_333, tax: 5_134 },
      { discounts: 3_333, tax: 5_133 },
    ],
  });
});

it('rounds a decimal quantity half away from zero, without floating-point error', () => {
  expect(calculateTestTotals([{ qty: 1.005, price: 100 }]).subtotal).toBe(101);
});

it('stores a total that rounds down as negative rounding', () => {
  const totals = calculateTestTotals([{ price: 10_000 }], { roundingIncrement: 500 });

  expect(totals).toMatchObject({ tax: 1_100, rounding: -100, total: 11_000 });
});

it('is exact at the amount limit', () => {
  const totals = calculateTestTotals([{ price: 1e12 }], {
    pricesIncludeTax: true,
    taxRate: 11.125,
  });

  expect(totals).toMatchObject({ tax: 100_112_485_939, netSales: 899_887_514_061, total: 1e12 });
});

it.each([
  ['a line discount above its line', [{ price: 100, discount: 101 }], {}, 'discount_too_large'],
  [
    'an order discount above the lines',
    [{ price: 100 }],
    { orderDiscount: 101 },
    'discount_too_large',
  ],
  ['a line above the limit', [{ price: 1e12, qty: 2 }], {}, 'amount_too_large'],
  ['a total that tax takes above the limit', [{ price: 1e12 }], {}, 'amount_too_large'],
])('refuses %s', (_name, lines, fields, code) => {
  expect(() => calculateTestTotals(lines, fields)).toThrow(expect.objectContaining({ code }));
});
