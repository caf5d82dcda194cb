import { formatUnambiguously, listDateReadings, listNumberReadings } from './readings';

describe('listNumberReadings', () => {
  it.each([
    ['12', { '.': '12', ',': '12' }],
    ['12.50', { '.': '12.5' }],
    ['12,50', { ',': '12.5' }],
    ['1.250', { '.': '1.25', ',': '1250' }],
    ['0.125', { '.': '0.125' }],
    ['1,250.75', { '.': '1250.75' }],
    ['1\u00a0250,75', { ',': '1250.75' }],
    ['1,00,000', { '.': '100000' }],
    ['Rp. 1.250.000,-', { ',': '1250000' }],
    ['−3.5', { '.': '-3.5' }],
    ['(3.5)', { '.': '-3.5' }],
    ['1.25E+03', { '.': '1250' }],
    ['1.2.3', {}],
    ['12 kg', {}],
    ['Rp', {}],
  ])('reads %s', (cell, expected) => {
    expect(Object.fromEntries(listNumberReadings(cell, ['Rp.', 'Rp']))).toEqual(expected);
  });
});

describe('listDateReadings', () => {
  it.each([
    ['2020-02-01T00:00:00', { dayFirst: '2020-02-01', monthFirst: '2020-02-01' }],
    ['1/2/20', { dayFirst: '2020-02-01', monthFirst: '2020-01-02' }],
    ['25.12.1999', { dayFirst: '1999-12-25' }],
    ['12/25/99', { monthFirst: '1999-12-25' }],
    ['17 Agustus 2021', { dayFirst: '2021-08-17', monthFirst: '2021-08-17' }],
    ['Feb 1, 2020', { dayFirst: '2020-02-01', monthFirst: '2020-02-01' }],
    ['01-Feb-20', { dayFirst: '2020-02-01', monthFirst: '2020-02-01' }],
    ['31/02/2020', {}],
  ])('reads %s', (cell, expected) => {
    expect(Object.fromEntries(listDateReadings(cell, '2026-03-16'))).toEqual(expected);
  });
});

describe('formatUnambiguously', () => {
  it.each([
    [1.125, '1.1250'],
    [1.25, '1.25'],
    [-3, '-3'],
  ])('writes %d as %s', (value, expected) => {
    expect(formatUnambiguously(value)).toBe(expected);
  });
});
