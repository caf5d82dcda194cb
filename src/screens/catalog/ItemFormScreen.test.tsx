import { ConflictError } from '@domain/errors';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@test/interactions';
import { buildRecord, TEST_BRANCH_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { createPostingRoute, kibble, kibbleStock } from '@test/stockRecords';

import { ItemFormScreen } from './ItemFormScreen';

async function saveItem(name: string) {
  await pressButton('Save');
  await screen.findByText(`${name} saved`);
}

describe('a new item', () => {
  it('is saved with its opening stock', async () => {
    const route = createPostingRoute();
    await renderScreen(ItemFormScreen, { routes: { 'POST /items': route.handle } });
    fillField('Name', 'Kibble');
    fillField('Price', '100,000');
    fillField('Cost', '60000');
    fillField('Opening stock', '5');

    await saveItem('Kibble');

    expect(route.bodies).toMatchObject([
      {
        type: 'product',
        price: 100_000,
        cost: 60_000,
        openingStock: [{ branchId: TEST_BRANCH_ID, qty: 5 }],
      },
    ]);
  });

  it('offers to add the first service of a package', async () => {
    const { navigation } = await renderScreen(ItemFormScreen, { params: { type: 'package' } });
    await pressButton('Add services');

    await pressButton('Add a service');

    expect(navigation.actions).toMatchObject([
      { type: 'PUSH', payload: { name: 'ItemForm', params: { type: 'service' } } },
    ]);
  });

  it('needs a name and a price', async () => {
    await renderScreen(ItemFormScreen);

    await pressButton('Save');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  it('warns about a price below cost', async () => {
    await renderScreen(ItemFormScreen);

    fillField('Price', '50000');
    fillField('Cost', '60000');

    expect(screen.getByText('This is below cost: you lose Rp 10,000 on each.')).toBeOnTheScreen();
  });

  it('names the item that has its SKU', async () => {
    const refuse = () => {
      throw new ConflictError('sku_taken', 'sku K-1 is taken', { sku: 'K-1', name: 'Kibble' });
    };
    await renderScreen(ItemFormScreen, { routes: { 'POST /items': refuse } });
    fillField('Name', 'Tuna');
    fillField('Price', '1000');

    await pressButton('Save');

    expect(await screen.findByText('Kibble already has the SKU K-1.')).toBeOnTheScreen();
  });

  it('cannot be saved offline, and says so', async () => {
    await renderScreen(ItemFormScreen, { isOffline: true });

    expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a compound', () => {
  const drug = buildRecord('item', { type: 'drug', name: 'Cetirizine', cost: 4_000 });
  const options = { params: { type: 'compound' }, records: { item: [drug, kibble] } };

  it('shows the cost of its ingredients', async () => {
    await renderScreen(ItemFormScreen, options);

    await pressButton('Add ingredients');
    await pressControl('checkbox', /Cetirizine/);
    await pressButton('Done · 1 chosen');
    fillField('Quantity per unit sold', '0.25');

    expect(screen.getByLabelText('Cost of ingredients: Rp 1,000')).toBeOnTheScreen();
  });

  it('needs an ingredient', async () => {
    await renderScreen(ItemFormScreen, options);
    fillField('Name', 'Allergy capsule');
    fillField('Price', '9000');

    await pressButton('Save');

    expect(await screen.findByText('Add at least one.')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  async function renderEditor() {
    const update = createPostingRoute();
    const revaluation = createPostingRoute();
    await renderScreen(ItemFormScreen, {
      params: { itemId: kibble.id },
      records: { item: [kibble], stock: [kibbleStock] },
      routes: { 'PATCH /items/:id': update.handle, 'POST /stock/revaluations': revaluation.handle },
    });
    return { updates: update.bodies, revaluations: revaluation.bodies };
  }

  it('sends only the changed fields', async () => {
    const { updates } = await renderEditor();
    fillField('Minimum stock: Kemang', '3');

    await saveItem('Kibble');

    expect(updates).toEqual([{ minimumStock: [{ branchId: TEST_BRANCH_ID, minQty: 3 }] }]);
  });

  it('of the cost revalues nothing by default', async () => {
    const { revaluations } = await renderEditor();
    fillField('Cost', '75000');

    await saveItem('Kibble');

    expect(revaluations).toEqual([]);
  });

  it('of the cost revalues the stock on request', async () => {
    const { revaluations } = await renderEditor();
    fillField('Cost', '75000');
    await pressControl('switch', 'Also revalue the stock on hand');

    await saveItem('Kibble');

    expect(revaluations).toMatchObject([{ lines: [{ itemId: kibble.id, unitCost: 75_000 }] }]);
  });
});
