import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressRadio } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { createPostingRoute, kibble, kibbleStock } from '@test/stockRecords';

import { ReceiveStockScreen } from './ReceiveStockScreen';

const ROUTE = 'POST /stock/deliveries';
const records = { item: [kibble], stock: [kibbleStock] };

async function renderDelivery() {
  const route = createPostingRoute();
  const { server } = await renderScreen(ReceiveStockScreen, {
    records,
    params: { itemId: kibble.id },
    routes: { [ROUTE]: route.handle },
  });
  fillField('Quantity', '3');
  return { server, bodies: route.bodies };
}

async function submitDelivery() {
  await pressButton('Receive delivery');
  await screen.findByText('Delivery received');
}

it("costs a line at the item's cost by default", async () => {
  const { bodies } = await renderDelivery();

  await submitDelivery();

  expect(bodies).toMatchObject([{ lines: [{ itemId: kibble.id, qty: 3, totalCost: 180_000 }] }]);
});

it('takes a line total that does not divide by the quantity', async () => {
  const { bodies } = await renderDelivery();
  await pressRadio('Per line');
  fillField('Line total', '100000');

  await submitDelivery();

  expect(bodies).toMatchObject([{ lines: [{ totalCost: 100_000 }] }]);
});

it('keeps the total when the cost basis changes', async () => {
  await renderDelivery();

  await pressRadio('Per line');

  expect(screen.getByLabelText('Line total')).toHaveDisplayValue('180,000');
});

it('sends the account that paid', async () => {
  const { bodies } = await renderDelivery();
  await pressRadio('Bank');

  await submitDelivery();

  expect(bodies).toMatchObject([{ payment: { account: 'bank' } }]);
});

it('adds the item whose barcode a scanner types', async () => {
  await renderScreen(ReceiveStockScreen, { records });
  await pressButton('Add items');

  fillField('Search name, SKU or barcode', kibble.barcode);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing', {
    nativeEvent: { text: kibble.barcode },
  });

  expect(screen.getByRole('checkbox', { name: /Kibble/ })).toBeChecked();
});

describe('after an attempt whose answer was lost', () => {
  async function dropFirstResponse() {
    const { server } = await renderDelivery();
    server.routes[ROUTE] = () => {
      throw new TypeError('Network request failed');
    };
    await pressButton('Receive delivery');
    await screen.findByText(/Can't reach the server/);
    server.routes[ROUTE] = () => ({ id: 'posted', isReplay: true });
    return server;
  }

  it('retries with the same id', async () => {
    const server = await dropFirstResponse();

    await submitDelivery();

    const attempts = server.requests.filter((request) => request.path === '/stock/deliveries');
    expect(attempts).toHaveLength(2);
    expect(attempts[1]?.body).toEqual(attempts[0]?.body);
  });

  it('says that later edits were not saved', async () => {
    await dropFirstResponse();
    fillField('Quantity', '4');

    await pressButton('Receive delivery');

    expect(await screen.findByText(/Your earlier attempt was saved/)).toBeOnTheScreen();
  });
});
