import { sortRows } from './sortRows';

const getValue = (row) => row;

it('orders numbers inside text by value', () => {
  expect(sortRows(['Room 10', 'room 2'], getValue, 'ascending')).toEqual(['room 2', 'Room 10']);
});

it('keeps null last when descending', () => {
  expect(sortRows([null, -5, 20], getValue, 'descending')).toEqual([20, -5, null]);
});
