import { buildSearchIndex, searchRows } from './searchIndex';

const index = buildSearchIndex(
  ['Tuna pouch', 'salmon cat food', 'Café treats', 'Salmon oil (1+1)'],
  (name) => [name],
);

it('lists every row by name for an empty query', () => {
  expect(searchRows(index, ' ')).toEqual([
    'Café treats',
    'salmon cat food',
    'Salmon oil (1+1)',
    'Tuna pouch',
  ]);
});

it('matches the words of a query in any order', () => {
  expect(searchRows(index, 'food SALMON')).toEqual(['salmon cat food']);
});

it('ignores accents', () => {
  expect(searchRows(index, 'cafe')).toEqual(['Café treats']);
});

it('treats punctuation as text', () => {
  expect(searchRows(index, '(1+')).toEqual(['Salmon oil (1+1)']);
});
