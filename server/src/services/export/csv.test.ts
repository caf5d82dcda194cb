import { text as readText } from 'node:stream/consumers';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { encodeCsv, removeFormulaGuard } from './csv';

async function encodeValues(values, column = {}) {
  const columns = [{ header: 'value', getValue: (value) => value, ...column }];
  return readText(encodeCsv(columns, [values]));
}

describe('encodeCsv', () => {
  it('quotes separators, quotes and line breaks', async () => {
    const csv = await encodeValues(['a,b', 'say "hi"', 'two\nlines']);

    expect(csv).toContain('value\r\n"a,b"\r\n"say ""hi"""\r\n"two\nlines"\r\n');
  });

  it.each(['=1+1', '+6281200000001', '-3', '@SUM(A1)', '\tx'])(
    'guards the text %j',
    async (text) => {
      expect(await encodeValues([text])).toContain(`\r\n'${text}\r\n`);
    },
  );

  it('leaves negative numbers alone', async () => {
    expect(await encodeValues([-3, '-12.50'], { isNumeric: true })).toContain(
      '\r\n-3\r\n-12.50\r\n',
    );
  });

  it('writes any text so that it imports back unchanged', async () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...`'=+-@\t\r\n", aé1`),
      minLength: 1,
    });
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      const [, [cell]] = parse(await encodeValues([text]), { bom: true });

      expect(removeFormulaGuard(cell)).toBe(text);
    });

    await fc.assert(property, { seed: 28, numRuns: 500 });
  });
});
