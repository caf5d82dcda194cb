import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CustomerPicker } from '@/components/customers/CustomerPicker';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomersScreen } from './CustomersScreen';
import { MarketingScreen } from './MarketingScreen';

const dewi = buildRecord('customer', { name: 'Dewi Lestari', phone: '+62 812-0000-0001' });
const agus = buildRecord('customer', { name: 'Agus Salim', phone: '0857 1111 2222' });
const bruno = buildRecord('pet', { name: 'Bruno', customerId: dewi.id });
const records = { customer: [dewi, agus], pet: [bruno] };
const params = { customerId: dewi.id };

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('CustomersScreen', () => {
  it.each(['lestari', '0812 0000', 'bruno'])('finds a customer by %s', async (query) => {
    await renderScreen(CustomersScreen, { records });

    fireEvent.changeText(screen.getByLabelText('Search name, phone or pet'), query);

    expect(await screen.findByText('1 customer')).toBeOnTheScreen();
    expect(screen.getByText('Dewi Lestari')).toBeOnTheScreen();
  });

  it('offers the import when there are no customers', async () => {
    const { navigation } = await renderScreen(CustomersScreen);

    pressButton('Import from a spreadsheet');

    expect(navigation.actions).toMatchObject([
      { payload: { name: 'Import', params: { kind: 'customers' } } },
    ]);
  });

  it('does not offer marketing to a cashier by default', async () => {
    await renderScreen(CustomersScreen, { records, role: 'cashier' });

    expect(screen.queryByRole('button', { name: 'Marketing list' })).toBeNull();
  });
});

describe('CustomerDetailScreen', () => {
  const summary = { visitCount: 7, totalSpend: 1_250_000, lastVisitDate: '2026-03-02' };
  const routes = { 'GET /customers/:id/summary': () => summary };

  it('shows the total spend to a cashier', async () => {
    await renderScreen(CustomerDetailScreen, { records, params, routes, role: 'cashier' });

    expect(await screen.findByLabelText(/^Total spend: Rp\s1,250,000$/)).toBeOnTheScreen();
  });

  it('requests no figures for a doctor', async () => {
    const { server } = await renderScreen(CustomerDetailScreen, {
      records,
      params,
      routes,
      role: 'doctor',
    });

    expect(server.requests.filter(({ path }) => path.endsWith('/summary'))).toEqual([]);
  });

  it('says offline that the figures need a connection', async () => {
    await renderScreen(CustomerDetailScreen, { records, params, isOffline: true });

    expect(await screen.findByText(/appear when you are back online/)).toBeOnTheScreen();
  });

  it("starts a booking for the customer's only pet", async () => {
    const { navigation } = await renderScreen(CustomerDetailScreen, {
      records,
      params,
      role: 'doctor',
    });

    pressButton('Book');

    expect(navigation.actions).toMatchObject([
      { payload: { name: 'BookingForm', params: { petId: bruno.id } } },
    ]);
  });
});

describe('CustomerFormScreen', () => {
  it('warns about a phone that another customer has', async () => {
    await renderScreen(CustomerFormScreen, { records });

    fireEvent.changeText(screen.getByLabelText('Phone'), '081200000001');

    expect(
      await screen.findByText('Dewi Lestari already has this phone number.'),
    ).toBeOnTheScreen();
  });

  it('saves a new customer offline', async () => {
    const { engine } = await renderScreen(CustomerFormScreen, { isOffline: true });

    fireEvent.changeText(screen.getByLabelText('Name'), 'Sari');
    pressButton('Save');

    await waitFor(() =>
      expect(engine.database.view.list('customer')).toMatchObject([{ name: 'Sari', email: null }]),
    );
  });

  it('sends only the edited field', async () => {
    const { server } = await renderScreen(CustomerFormScreen, { records, params });

    fireEvent.changeText(screen.getByLabelText('Notes'), 'Mornings');
    pressButton('Save');

    await waitFor(() =>
      expect(server.mutations[0]?.payload).toEqual({ id: dewi.id, notes: 'Mornings' }),
    );
  });
});

describe('CustomerPicker', () => {
  it('registers and selects the name that was searched for', async () => {
    const onSelect = jest.fn();
    const { engine } = await renderScreen(
      <CustomerPicker visible onSelect={onSelect} onClose={jest.fn()} />,
    );

    fireEvent.changeText(screen.getByLabelText('Search name, phone or pet'), 'Sari');
    pressButton('New customer');
    pressButton('Save');

    await waitFor(() => expect(onSelect).toHaveBeenCalled());
    expect(engine.database.view.get('customer', onSelect.mock.calls[0][0])?.name).toBe('Sari');
  });
});

describe('MarketingScreen', () => {
  it('recounts when a filter changes', async () => {
    await renderScreen(MarketingScreen, {
      routes: {
        'GET /marketing/segment': ({ query }) => ({
          contactCount: query.lastVisitBefore === '2025-12-16' ? 12 : 40,
          customerCount: 50,
          withoutContactCount: 0,
          noMarketingCount: 0,
          topContacts: [],
        }),
      },
    });
    await screen.findByText('40');

    fireEvent.press(screen.getByRole('radio', { name: '3 months' }));

    expect(await screen.findByText('12')).toBeOnTheScreen();
  });
});
