import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '@test/interactions';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { kibble, kibbleStock, otherBranch } from '@test/stockRecords';

import { StockScreen } from './StockScreen';

const litter = buildRecord('item', { name: 'Litter' });
const toy = buildRecord('item', { name: 'Rope toy' });
const records = {
  branch: [otherBranch],
  item: [kibble, litter, toy],
  stock: [
    kibbleStock,
    buildRecord('stock', { itemId: litter.id, qty: 2, minQty: 5, value: 80_000 }),
    buildRecord('stock', { itemId: toy.id, qty: -1, value: -20_000 }),
    buildRecord('stock', { itemId: toy.id, branchId: otherBranch.id, qty: 4, value: 70_000 }),
  ],
};

it('totals the value of the active branch', async () => {
  await renderScreen(StockScreen, { records });

  expect(screen.getByText('Rp 660,000')).toBeOnTheScreen();
});

it.each([
  ['low', 'Litter'],
  ['negative', 'Rope toy'],
])('opens on the %s list', async (filter, expectedName) => {
  await renderScreen(StockScreen, { records, params: { filter } });

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
  expect(screen.queryByText('Kibble')).not.toBeOnTheScreen();
});

it('starts a delivery in the branch that is shown', async () => {
  const { navigation } = await renderScreen(StockScreen, { records });
  await pressButton('Branch: Kemang');
  await pressRadio('Bintaro');

  await pressButton('Receive');

  expect(navigation.actions).toMatchObject([
    { payload: { name: 'ReceiveStock', params: { branchId: otherBranch.id } } },
  ]);
});

it('keeps an archived item that still has stock in the total', async () => {
  const item = { ...kibble, archived: true };

  await renderScreen(StockScreen, { records: { item: [item], stock: [kibbleStock] } });

  expect(screen.getByText('Rp 600,000')).toBeOnTheScreen();
});

it('offers to add a product when there is none', async () => {
  await renderScreen(StockScreen);

  expect(screen.getByRole('button', { name: 'Add a product' })).toBeOnTheScreen();
});
