import { isSamePhone } from './phoneNumbers';

it.each([
  ['0812-0000-0001', '081200000001', true],
  ['+62 812 0000 0001', '081200000001', true],
  ['(312) 555-0100', '+1 312 555 0100', true],
  ['081200000001', '085200000001', false],
  ['0001', '081200000001', false],
  ['', '', false],
])('isSamePhone(%j, %j) is %s', (first, second, expected) => {
  expect(isSamePhone(first, second)).toBe(expected);
});
