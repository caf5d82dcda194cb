import { mergeText } from './mergeText';

it('replaces a text that nobody else changed', () => {
  expect(mergeText('Vomiting', { base: 'Vomiting', text: 'Diarrhoea' })).toBe('Diarrhoea');
});

it('keeps both versions of a line that two authors changed', () => {
  const merged = mergeText('Vomiting twice', { base: 'Vomiting', text: 'Vomiting, lethargic' });

  expect(merged).toBe('Vomiting twice\nVomiting, lethargic');
});

it("continues the author's own line in place", () => {
  const merged = mergeText('Lame\nFever', { base: 'Lame', text: 'Lame on the left' });

  expect(merged).toBe('Lame on the left\nFever');
});

it('clears only the lines that the author saw', () => {
  expect(mergeText('Lame\nFever', { base: 'Lame', text: '' })).toBe('Fever');
});

it('changes nothing when an edit is applied again', () => {
  expect(mergeText('Fever\nLame', { base: '', text: 'Lame' })).toBe('Fever\nLame');
});
