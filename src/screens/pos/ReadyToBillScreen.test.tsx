import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { ReadyToBillScreen } from './ReadyToBillScreen';

const dewi = buildRecord('customer');

function buildRoomCharge(fields = {}) {
  const defaults = { kind: 'room' as const, name: 'Ward 1', price: 150_000, billable: true };
  return buildRecord('charge', { ...defaults, customerId: dewi.id, ...fields });
}

it("totals a customer's unpaid charges", async () => {
  const charge = [buildRoomCharge(), buildRoomCharge()];

  await renderScreen(ReadyToBillScreen, { records: { customer: [dewi], charge } });

  expect(await screen.findByLabelText('Subtotal: Rp 300,000')).toBeOnTheScreen();
});

it.each([{ paid: true }, { billable: false }, { reversal: 'written_off' }])(
  'leaves out a charge with %o',
  async (fields) => {
    await renderScreen(ReadyToBillScreen, {
      records: { customer: [dewi], charge: [buildRoomCharge(fields)] },
    });

    expect(await screen.findByText('Everything is billed')).toBeOnTheScreen();
  },
);

it('lets an Owner open a charge', async () => {
  const charge = buildRoomCharge();
  const { navigation } = await renderScreen(ReadyToBillScreen, {
    role: 'owner',
    records: { customer: [dewi], charge: [charge] },
  });

  await pressButton(/Ward 1/);

  expect(navigation.actions).toMatchObject([
    { payload: { name: 'ChargeDetail', params: { chargeId: charge.id } } },
  ]);
});
