import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useIsWideLayout } from '@/theme/useIsWideLayout';
import { pressButton, pressRadio } from '@test/interactions';
import { buildRecord } from '@test/records';
import { renderScreen, type RenderScreenOptions } from '@test/renderScreen';
import type { TestServer } from '@test/TestServer';

import { SellScreen } from './SellScreen';

// The wide layout shows the grid and the cart on one screen.
jest.mock('@/theme/useIsWideLayout');
beforeEach(() => jest.mocked(useIsWideLayout).mockReturnValue(true));

const kibble = buildRecord('item', { name: 'Kibble', price: 100_000, barcode: '8991234567890' });
const bath = buildRecord('item', { type: 'service', name: 'Bath', price: 80_000 });
const dewi = buildRecord('customer');

function renderSell({ records, ...options }: RenderScreenOptions = {}) {
  const stock = [buildRecord('stock', { itemId: kibble.id, qty: 5 })];
  return renderScreen(<SellScreen />, {
    role: 'cashier',
    ...options,
    records: { item: [kibble, bath], stock, customer: [dewi], ...records },
  });
}

const addKibble = () => pressButton(/^Kibble, /);
const findTotal = (amount: string) => screen.findByLabelText(`Total: Rp ${amount}`);

async function editKibble(label: string, text: string) {
  await pressButton(/^Edit Kibble/);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton('Apply');
}

async function attachDewi() {
  await pressButton(/Add customer/);
  await pressButton(/Dewi Lestari/);
}

async function completeSale(server: TestServer) {
  await pressButton('Complete sale');
  await waitFor(() => expect(server.mutations).toHaveLength(1));
  return server.mutations[0]?.payload;
}

describe('finding items', () => {
  it('offers an Owner the first product', async () => {
    await renderSell({ role: 'owner', records: { item: [] } });

    expect(await screen.findByRole('button', { name: 'Add a product' })).toBeOnTheScreen();
  });

  it('hides an archived item', async () => {
    await renderSell({ records: { item: [kibble, { ...bath, archived: true }] } });

    await screen.findByText('Kibble');

    expect(screen.queryByText('Bath')).toBeNull();
  });

  it('filters by kind', async () => {
    await renderSell();

    await pressRadio('Services');

    expect(screen.getByText('Bath')).toBeOnTheScreen();
    expect(screen.queryByText('Kibble')).toBeNull();
  });

  it('names a search that matches nothing', async () => {
    await renderSell();

    fireEvent.changeText(await screen.findByRole('searchbox'), 'aquarium');

    expect(screen.getByText('Nothing matches “aquarium”')).toBeOnTheScreen();
  });

  it('adds the item whose barcode a scanner types', async () => {
    await renderSell();

    fireEvent(await screen.findByRole('searchbox'), 'submitEditing', {
      nativeEvent: { text: '8991234567890' },
    });

    expect(await findTotal('111,000')).toBeOnTheScreen();
  });

  it('summarises the cart below the grid on a phone', async () => {
    jest.mocked(useIsWideLayout).mockReturnValue(false);
    await renderSell();

    await addKibble();
    await addKibble();

    expect(screen.getByText('2 items · with tax')).toBeOnTheScreen();
    expect(screen.getByText('Rp 222,000')).toBeOnTheScreen();
  });
});

describe('the cart', () => {
  it('takes a decimal quantity', async () => {
    await renderSell();
    await addKibble();

    await editKibble('Quantity', '0.25');

    expect(await findTotal('27,750')).toBeOnTheScreen();
  });

  it('takes a percentage off the order', async () => {
    await renderSell();
    await addKibble();

    await pressButton('Order discount');
    await pressRadio('Percent');
    fireEvent.changeText(screen.getByLabelText('Discount'), '10');
    await pressButton('Apply');

    expect(await findTotal('99,900')).toBeOnTheScreen();
  });

  it('refuses a discount above its line, at the field', async () => {
    await renderSell();
    await addKibble();

    await editKibble('Discount', '100001');

    expect(await screen.findByText(/discount can't be more/)).toBeOnTheScreen();
  });

  it('asks for a quantity that was left empty', async () => {
    await renderSell();
    await addKibble();

    await editKibble('Quantity', '');

    await waitFor(() => expect(screen.getByLabelText('Quantity')).toHaveProp('aria-invalid', true));
  });

  it("takes an Owner's price", async () => {
    await renderSell({ role: 'owner' });
    await addKibble();

    await editKibble('Price', '90000');

    expect(await findTotal('99,900')).toBeOnTheScreen();
  });

  it('offers neither price nor discount to a cashier without those permissions', async () => {
    await renderSell({ permissionOverrides: { giveDiscounts: false } });
    await addKibble();

    await pressButton(/^Edit Kibble/);

    expect(screen.queryByLabelText(/^(Price|Discount|Order discount)$/)).toBeNull();
  });

  it('follows a price change', async () => {
    const { server } = await renderSell();
    await addKibble();

    act(() => server.putRecord('item', { ...kibble, price: 200_000 }));

    expect(await findTotal('222,000')).toBeOnTheScreen();
  });

  it('blocks payment once an item in it is archived', async () => {
    const { server } = await renderSell();
    await addKibble();

    act(() => server.putRecord('item', { ...kibble, archived: true }));

    await screen.findByText(/no longer for sale/);
    expect(screen.getByRole('button', { name: 'Take payment' })).toBeDisabled();
  });

  it('swaps with a held cart', async () => {
    await renderSell();
    await addKibble();
    await pressButton('Hold');
    await pressButton(/^Bath, /);

    await pressButton(/1 held cart/);
    await pressButton(/^Walk-in customer/);

    expect(await findTotal('111,000')).toBeOnTheScreen();
    expect(screen.getByText('1 held cart')).toBeOnTheScreen();
  });
});

describe('payment', () => {
  it('completes an exact cash sale and opens its receipt', async () => {
    const { server, navigation } = await renderSell();
    await addKibble();
    await pressButton('Take payment');

    const sale = await completeSale(server);

    expect(sale).toMatchObject({ total: 111_000, payments: [{ method: 'cash', amount: 111_000 }] });
    expect(navigation.actions).toMatchObject([{ payload: { name: 'Receipt' } }]);
    expect(screen.getByText('The cart is empty')).toBeOnTheScreen();
  });

  it('shows the change for a quick cash amount', async () => {
    await renderSell();
    await addKibble();
    await pressButton('Take payment');

    await pressRadio('150,000');

    expect(screen.getByLabelText('Change: Rp 39,000')).toBeOnTheScreen();
  });

  it('splits between methods, with a reference', async () => {
    const { server } = await renderSell();
    await addKibble();
    await pressButton('Take payment');

    await pressRadio('E-wallet');
    fireEvent.changeText(screen.getByLabelText('Amount'), '100000');
    fireEvent.changeText(screen.getByLabelText('Reference'), 'QR-77');
    await pressButton('Add payment');

    expect(await completeSale(server)).toMatchObject({
      payments: [
        { method: 'ewallet', amount: 100_000, reference: 'QR-77' },
        { method: 'cash', amount: 11_000 },
      ],
    });
  });

  it('refuses a card amount above the total', async () => {
    await renderSell();
    await addKibble();
    await pressButton('Take payment');

    await pressRadio('Debit card');
    fireEvent.changeText(screen.getByLabelText('Amount'), '120000');

    expect(screen.getByText(/Only cash gives change/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Complete sale' })).toBeDisabled();
  });

  it('asks before selling more than the stock', async () => {
    await renderSell({ records: { stock: [] } });
    await addKibble();

    await pressButton('Take payment');

    expect(await screen.findByText(/Kibble: 1 short/)).toBeOnTheScreen();
  });

  it('saves a sale offline and lowers the stock', async () => {
    await renderSell({ isOffline: true });
    await addKibble();
    await pressButton('Take payment');

    await pressButton('Complete sale');

    expect(await screen.findByText('4 left')).toBeOnTheScreen();
  });

  it("attaches this device's open shift", async () => {
    const { server, engine } = await renderSell({
      records: { shift: [buildRecord('shift', { deviceId: 'another device' })] },
    });
    const shift = buildRecord('shift', { deviceId: engine.client.registration.getRegistered().id });
    server.putRecord('shift', shift);
    await act(engine.refresh);
    await addKibble();
    await pressButton('Take payment');

    expect(await completeSale(server)).toMatchObject({ shiftId: shift.id });
  });

  it('asks which doctor performed a fee-bearing service', async () => {
    const doctor = buildRecord('staff', { role: 'doctor', name: 'Dr Sari' });
    const { server } = await renderSell({
      records: { item: [{ ...bath, hasDoctorFee: true }], staff: [doctor] },
    });

    await pressButton(/^Bath, /);
    await pressRadio('Dr Sari');
    await pressButton('Take payment');

    expect(await completeSale(server)).toMatchObject({ lines: [{ doctorId: doctor.id }] });
  });

  it("uses a customer's package credit", async () => {
    const credit = buildRecord('packageCredit', {
      customerId: dewi.id,
      serviceId: bath.id,
      totalQty: 5,
    });
    const { server } = await renderSell({ records: { packageCredit: [credit] } });
    await pressButton(/^Bath, /);
    await attachDewi();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Use package credit' }));
    await pressButton('Take payment');

    expect(await completeSale(server)).toMatchObject({
      total: 0,
      lines: [{ price: 0, packageCreditId: credit.id }],
    });
  });

  it("bills the charges of a customer's two pets on one receipt", async () => {
    const charges = ['bruno', 'mochi'].map((petId) =>
      buildRecord('charge', {
        customerId: dewi.id,
        petId,
        refId: bath.id,
        price: 50_000,
        billable: true,
      }),
    );
    const { server } = await renderSell({ records: { charge: charges } });
    await attachDewi();

    await pressButton('Add to cart');
    await pressButton('Take payment');

    expect(await completeSale(server)).toMatchObject({
      customerId: dewi.id,
      petId: null,
      total: 111_000,
    });
  });
});
