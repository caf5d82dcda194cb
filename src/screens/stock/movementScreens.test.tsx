import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { kibble, kibbleStock, movement } from '@test/stockRecords';

import { ItemMovementsScreen } from './ItemMovementsScreen';
import { MovementDetailScreen } from './MovementDetailScreen';

describe('the history of an item', () => {
  const options = {
    params: { itemId: kibble.id },
    records: { item: [kibble], stock: [kibbleStock] },
    routes: { 'GET /stock-movements': () => ({ movements: [movement], nextCursor: null }) },
  };

  it('shows each change with the level after it', async () => {
    await renderScreen(ItemMovementsScreen, options);

    const row = await screen.findByRole('button', { name: /KMG-A-0001/ });

    expect(row).toHaveTextContent(/−2 bag.*10 left/);
  });

  it('still shows the level offline, and offers Retry', async () => {
    await renderScreen(ItemMovementsScreen, { ...options, isOffline: true });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('10 bag')).toBeOnTheScreen();
  });
});

describe('a movement', () => {
  const options = {
    params: { movementId: '7' },
    routes: { 'GET /stock-movements/:id': () => movement },
  };

  it('leads to its receipt', async () => {
    const { navigation } = await renderScreen(MovementDetailScreen, options);

    await pressButton('Receipt KMG-A-0001');

    expect(navigation.actions).toMatchObject([
      { payload: { name: 'SaleDetail', params: { saleId: 'sale-1' } } },
    ]);
  });

  it('shows inventory staff the receipt number without a link', async () => {
    await renderScreen(MovementDetailScreen, { ...options, role: 'inventory' });

    expect(await screen.findByText('Receipt KMG-A-0001')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Receipt/ })).not.toBeOnTheScreen();
  });
});
