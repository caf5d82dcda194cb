import { screen, waitFor, within } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { createPostingRoute, kibble } from '@test/stockRecords';

import { ItemDetailScreen } from './ItemDetailScreen';

it('shows the margin', async () => {
  await renderScreen(ItemDetailScreen, {
    records: { item: [kibble] },
    params: { itemId: kibble.id },
  });

  expect(within(screen.getByLabelText('Margin')).getByText('40%')).toBeOnTheScreen();
});

it('lists the upcoming bookings of a service before it is archived', async () => {
  const bath = buildRecord('item', { name: 'Bath', type: 'service' });
  const pet = buildRecord('pet');
  const booking = { serviceId: bath.id, petId: pet.id };
  await renderScreen(ItemDetailScreen, {
    params: { itemId: bath.id },
    records: {
      item: [bath],
      pet: [pet],
      booking: [
        buildRecord('booking', booking),
        buildRecord('booking', { ...booking, status: 'cancelled' }),
      ],
    },
  });

  await pressButton('Archive');

  expect(screen.getByText('1 upcoming booking')).toBeOnTheScreen();
  expect(screen.getByText(/Bruno/)).toBeOnTheScreen();
});

it('restores an archived item', async () => {
  const route = createPostingRoute();
  await renderScreen(ItemDetailScreen, {
    params: { itemId: kibble.id },
    records: { item: [{ ...kibble, archived: true }] },
    routes: { 'PATCH /items/:id': route.handle },
  });

  await pressButton('Restore');

  await waitFor(() => expect(route.bodies).toEqual([{ archived: false }]));
});

it('says when the item does not exist', async () => {
  await renderScreen(ItemDetailScreen, { params: { itemId: kibble.id } });

  expect(screen.getByText("This record couldn't be found.")).toBeOnTheScreen();
});
