import { summarizePayload } from './payloadSummary';

it('gives the clinical text of a visit edit', () => {
  const texts = { diagnosis: { base: '', text: 'Otitis externa' } };
  const exam = { ears: { base: '', text: 'Red canal' }, eyes: { base: 'Clear', text: null } };

  expect(summarizePayload({ texts, exam }).texts).toEqual(['Otitis externa', 'Red canal']);
});

it('gives the item and dosage of a prescription', () => {
  const line = { itemId: 'amoxicillin', qty: 14, price: 5_000 };

  expect(summarizePayload({ ...line, dosage: 'Twice a day' })).toMatchObject({
    lines: [line],
    texts: ['Twice a day'],
  });
});

it('keeps the readable fields of a malformed payload', () => {
  const summary = summarizePayload({ number: 'KMG-A-0001', total: 'many', lines: 3 });

  expect(summary).toEqual({ label: 'KMG-A-0001', lines: [], texts: [] });
});
