import { screen } from '@testing-library/react-native';

import { storage } from '@/platform/storage';
import { removeByPrefix } from '@/sync/jsonStorage';
import { fillField, pressButton } from '@test/interactions';
import { buildRecord, TEST_NOW } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { createPostingRoute, kibble, kibbleStock } from '@test/stockRecords';

import { CountStockScreen } from './CountStockScreen';

const FIELD = 'Counted: Kibble';

async function renderCount() {
  const route = createPostingRoute();
  await renderScreen(CountStockScreen, {
    records: { item: [kibble, buildRecord('item', { name: 'Litter' })], stock: [kibbleStock] },
    routes: { 'POST /stock/counts': route.handle },
  });
  await screen.findByLabelText(FIELD);
  return route.bodies;
}

beforeEach(() => removeByPrefix(storage, 'countDraft/'));

it('posts only the counted items, each with its time', async () => {
  const bodies = await renderCount();
  fillField(FIELD, '0');

  await pressButton('Review count');
  await pressButton('Post count');
  await screen.findByText('Count posted');

  expect(bodies).toMatchObject([
    { lines: [{ itemId: kibble.id, countedQty: 0, countedAt: TEST_NOW }] },
  ]);
});

it('shows the change in value before posting', async () => {
  await renderCount();
  fillField(FIELD, '8');

  await pressButton('Review count');

  expect(screen.getByLabelText('Change in stock value: −Rp 120,000')).toBeOnTheScreen();
});

it('keeps the numbers when the screen is left', async () => {
  await renderCount();
  fillField(FIELD, '8');
  screen.unmount();

  await renderCount();

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('8');
});

it('shows a malformed number instead of the review', async () => {
  await renderCount();
  fillField(FIELD, '8x');

  await pressButton('Review count');

  expect(screen.getByText('Enter a valid number.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Post count' })).not.toBeOnTheScreen();
});
