import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, pressRadio } from '@test/interactions';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { kibble, kibbleStock } from '@test/stockRecords';

import { CatalogScreen } from './CatalogScreen';

const SEARCH_LABEL = 'Search name, SKU or barcode';
const oldToy = buildRecord('item', { name: 'Old toy', archived: true });
const bath = buildRecord('item', { name: 'Bath', type: 'service', serviceCategory: 'groom' });
const records = { item: [kibble, oldToy, bath], stock: [kibbleStock] };

it('offers to add the first product', async () => {
  const { navigation } = await renderScreen(CatalogScreen);

  await pressButton('Add a product');

  expect(navigation.actions).toMatchObject([
    { payload: { name: 'ItemForm', params: { type: 'product' } } },
  ]);
});

it('offers to import a spreadsheet into an empty catalog', async () => {
  const { navigation } = await renderScreen(CatalogScreen);

  await pressButton('Import a spreadsheet');

  expect(navigation.actions).toMatchObject([
    { payload: { name: 'Import', params: { kind: 'items' } } },
  ]);
});

it('lists the unarchived products with their price and stock', async () => {
  await renderScreen(CatalogScreen, { records });

  expect(screen.getByRole('button', { name: /Kibble/ })).toHaveTextContent(/100,000.*10 left/);
  expect(screen.queryByText('Old toy')).not.toBeOnTheScreen();
});

it('lists archived items on request', async () => {
  await renderScreen(CatalogScreen, { records });

  await pressControl('checkbox', 'Archived');

  expect(screen.getByText('Old toy')).toBeOnTheScreen();
});

it('points to the tab that holds a match', async () => {
  await renderScreen(CatalogScreen, { records });

  fillField(SEARCH_LABEL, 'bath');
  await pressRadio('Services · 1');

  expect(screen.getByText('Bath')).toBeOnTheScreen();
});

it('says what was searched when nothing matches', async () => {
  await renderScreen(CatalogScreen, { records });

  fillField(SEARCH_LABEL, 'parrot');

  expect(screen.getByText('Nothing matches “parrot”')).toBeOnTheScreen();
});

it('does not offer inventory staff a new service', async () => {
  await renderScreen(CatalogScreen, { records, role: 'inventory', params: { type: 'service' } });

  expect(screen.getByText('Bath')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New service' })).not.toBeOnTheScreen();
});
