import { ValidationError } from '@domain/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDocument } from '@/platform/pickDocument';
import { renderScreen } from '@test/renderScreen';

import { ImportScreen } from './ImportScreen';

jest.mock('@/platform/pickDocument', () => ({ pickDocument: jest.fn() }));

const PROBLEM = {
  rowNumber: 4,
  code: 'invalid_number',
  column: 'Price',
  value: 'ask',
  message: '',
};
const PREVIEW = {
  vendor: null,
  locations: [],
  location: null,
  columns: [],
  question: null,
  counts: { create: 1, update: 0, unchanged: 0 },
  stockChangeCount: 0,
  errors: [],
  errorCount: 0,
  invalidRowCount: 0,
  rows: [
    { rowNumber: 2, action: 'create', name: 'Rope toy', sku: '', price: 45_000, cost: 0, qty: 3 },
  ],
};

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Picks a file, for which the server answers `PREVIEW` with the fields of `getFields`. */
async function pickFile(getFields: (query: Record<string, string>) => object) {
  jest
    .mocked(pickDocument)
    .mockResolvedValue({ status: 'picked', name: 'stock.csv', bytes: new Uint8Array([1]) });
  const { server } = await renderScreen(ImportScreen, {
    routes: { 'POST /imports/items': ({ query }) => ({ ...PREVIEW, ...getFields(query) }) },
  });
  await pressButton('Choose a file');
  return () =>
    server.requests.filter(({ path }) => path === '/imports/items').map(({ query }) => query);
}

describe('ImportScreen', () => {
  it('previews once and then imports once', async () => {
    const listQueries = await pickFile(() => ({}));

    await pressButton('Import');

    await screen.findByText('Import finished');
    expect(listQueries().map((query) => query.dryRun)).toEqual(['true', undefined]);
  });

  it('lists a problem with its row number', async () => {
    await pickFile(() => ({ errors: [PROBLEM], errorCount: 1, invalidRowCount: 1 }));

    expect(await screen.findByText('Row 4 · Price')).toBeOnTheScreen();
    expect(screen.getByText("“ask” isn't a number.")).toBeOnTheScreen();
  });

  it('imports with the answer to a question', async () => {
    const question = {
      parameter: 'decimalSeparator',
      example: { ...PROBLEM, value: '45.000' },
      choices: [
        { value: '.', reading: '45' },
        { value: ',', reading: '45000' },
      ],
    };
    const listQueries = await pickFile((query) => (query.decimalSeparator ? {} : { question }));

    await pressButton(/separates thousands/);
    await pressButton('Import');

    await screen.findByText('Import finished');
    expect(listQueries().at(-1)).toMatchObject({ decimalSeparator: ',' });
  });

  it('sends the columns that the user matched', async () => {
    const unmatched = {
      question: { parameter: 'columns', example: PROBLEM, choices: [] },
      columns: [
        { header: 'Name', samples: ['Rope toy'], field: 'name' },
        { header: 'Tag', samples: ['45000'], field: null },
      ],
    };
    const listQueries = await pickFile((query) => (query.columns ? {} : unmatched));

    await pressButton('Tag');
    fireEvent.press(screen.getByRole('radio', { name: /^Price/ }));
    await pressButton('Continue');

    await screen.findByText('Review');
    expect(listQueries().at(-1)).toMatchObject({ columns: 'name:0,price:1' });
  });

  it('says why a file is refused', async () => {
    await pickFile(() => {
      throw new ValidationError('malformed_csv', 'unbalanced', { rowNumber: 7 });
    });

    expect(await screen.findByText(/^Row 7 has a quotation mark/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await renderScreen(ImportScreen, { isOffline: true });

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });
});
