import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, TEST_BRANCH_ID, TEST_TODAY } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { HomeScreen } from './HomeScreen';

const buildSale = (fields) => buildRecord('sale', { businessDate: TEST_TODAY, ...fields });

it("nets today's voids out of the total and the count", async () => {
  const sale = [
    buildSale({ total: 80_000 }),
    buildSale({ total: 60_000, status: 'voided' }),
    buildSale({ total: -60_000, kind: 'void' }),
  ];

  await renderScreen(<HomeScreen />, { records: { sale } });

  expect(screen.getByLabelText('Sales today')).toHaveTextContent(/Rp\s80,0001 transaction/);
});

it('ticks off a set-up step when its record exists', async () => {
  await renderScreen(<HomeScreen />, { records: { item: [buildRecord('item')] } });

  expect(screen.getByText('1 of 5 done')).toBeOnTheScreen();
});

it('leads from a flagged sale to the flagged transactions', async () => {
  const { navigation } = await renderScreen(<HomeScreen />, {
    records: { sale: [buildSale({ flags: ['replaced_price'] })] },
  });

  fireEvent.press(screen.getByText('1 flagged sale'));

  expect(navigation.actions).toMatchObject([
    { payload: { name: 'Transactions', params: { status: 'flagged', branchId: TEST_BRANCH_ID } } },
  ]);
});

it('offers the spreadsheet import during set-up', async () => {
  const { navigation } = await renderScreen(<HomeScreen />);

  fireEvent.press(screen.getByText('Import a spreadsheet'));

  expect(navigation.actions).toMatchObject([{ payload: { name: 'Import' } }]);
});

describe("the first shift's opening cash", () => {
  const shift = [buildRecord('shift', { openingCash: 500_000 })];

  it('is offered to the Owner as the opening balance', async () => {
    await renderScreen(<HomeScreen />, { records: { shift } });

    expect(screen.getByText(/first shift opened with Rp\s500,000/)).toBeOnTheScreen();
  });

  it('is not offered once the opening balance is recorded', async () => {
    const cashEntry = [buildRecord('cashEntry', { cashClass: 'opening_balance', account: 'cash' })];

    await renderScreen(<HomeScreen />, { records: { shift, cashEntry } });

    expect(screen.queryByText(/first shift opened with/)).not.toBeOnTheScreen();
  });
});

describe('low stock in all branches', () => {
  const otherBranch = buildRecord('branch', { name: 'Depok' });

  async function pressLowStockTile(branchIds) {
    const item = buildRecord('item');
    const stock = branchIds.map((branchId) =>
      buildRecord('stock', { branchId, itemId: item.id, qty: 1, minQty: 5 }),
    );
    const branch = [buildRecord('branch', { id: TEST_BRANCH_ID }), otherBranch];
    const rendered = await renderScreen(<HomeScreen />, {
      records: { branch, item: [item], stock },
    });
    fireEvent.press(screen.getByRole('button', { name: 'Branch: Kemang' }));
    fireEvent.press(screen.getByRole('radio', { name: 'All branches' }));
    fireEvent.press(screen.getByText('Low stock'));
    return rendered;
  }

  it('opens the only branch that is low', async () => {
    const { navigation } = await pressLowStockTile([otherBranch.id]);

    expect(navigation.actions).toMatchObject([
      { payload: { name: 'Stock', params: { filter: 'low', branchId: otherBranch.id } } },
    ]);
  });

  it('lists the count of each branch when several are low', async () => {
    await pressLowStockTile([TEST_BRANCH_ID, otherBranch.id]);

    expect(screen.getByRole('radio', { name: /Depok/ })).toHaveTextContent(/1 item/);
  });
});

it.each([
  ['doctor', 'Inpatients'],
  ['groomer', 'Hotel today'],
  ['inventory', 'Stock value, at cost'],
])("shows the %s's own day and no sales", async (role, expectedText) => {
  await renderScreen(<HomeScreen />, { role });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Sales today')).not.toBeOnTheScreen();
});
