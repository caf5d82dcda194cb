import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { createPostingRoute, kibble, kibbleStock, otherBranch } from '@test/stockRecords';

import { RevalueStockScreen } from './RevalueStockScreen';
import { TransferStockScreen } from './TransferStockScreen';
import { WriteOffStockScreen } from './WriteOffStockScreen';

async function renderDocument(component: Parameters<typeof renderScreen>[0], path: string) {
  const route = createPostingRoute();
  await renderScreen(component, {
    params: { itemId: kibble.id },
    records: { branch: [otherBranch], item: [kibble], stock: [kibbleStock] },
    routes: { [`POST ${path}`]: route.handle },
  });
  return route.bodies;
}

describe('a write-off', () => {
  async function submitWriteOff() {
    const bodies = await renderDocument(WriteOffStockScreen, '/stock/write-offs');
    fillField('Quantity', '2');
    await pressControl('checkbox', 'Expired');
    await pressButton('Write off stock');
    return bodies;
  }

  it('names the loss before it is posted', async () => {
    const bodies = await submitWriteOff();

    expect(await screen.findByText(/Rp 120,000 is recorded as a loss/)).toBeOnTheScreen();
    expect(bodies).toEqual([]);
  });

  it('is posted with its reason once confirmed', async () => {
    const bodies = await submitWriteOff();

    await pressButton('Write off');
    await screen.findByText('Stock written off');

    expect(bodies).toMatchObject([{ note: 'Expired', lines: [{ qty: 2 }] }]);
  });
});

describe('a transfer', () => {
  it('goes to the only other branch', async () => {
    const bodies = await renderDocument(TransferStockScreen, '/stock/transfers');
    fillField('Quantity', '4');

    await pressButton('Transfer stock');
    await screen.findByText('Stock transferred');

    expect(bodies).toMatchObject([{ toBranchId: otherBranch.id, lines: [{ qty: 4 }] }]);
  });

  it('warns about more than the stock on hand', async () => {
    await renderDocument(TransferStockScreen, '/stock/transfers');

    fillField('Quantity', '12');

    expect(screen.getByText('This is more than you have. It leaves −2 bag.')).toBeOnTheScreen();
  });
});

describe('a revaluation', () => {
  it('shows the change in value', async () => {
    await renderDocument(RevalueStockScreen, '/stock/revaluations');

    fillField('New unit cost', '75000');

    expect(screen.getByLabelText('Change in stock value: +Rp 150,000')).toBeOnTheScreen();
  });
});
