import { getStockStatus } from './stockStatus';

it.each([
  { qty: -1, minQty: 5, expectedStatus: 'negative' },
  { qty: 0, minQty: 5, expectedStatus: 'low' },
  { qty: 5, minQty: 5, expectedStatus: 'low' },
  { qty: 5.001, minQty: 5, expectedStatus: 'ok' },
  { qty: 0, minQty: 0, expectedStatus: 'out' },
])('rates qty $qty with minQty $minQty as $expectedStatus', ({ expectedStatus, ...level }) => {
  expect(getStockStatus(level)).toBe(expectedStatus);
});
