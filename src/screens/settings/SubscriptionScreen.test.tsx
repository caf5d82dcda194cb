import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling } from '@dev/fakeBilling';
import { renderScreen } from '@test/renderScreen';

import { SettingsScreen } from './SettingsScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

async function chooseYearlyPlan(outcome) {
  await renderScreen(<SubscriptionScreen />, {
    services: { billing: createFakeBilling([outcome]) },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Choose Yearly' }));
}

it('makes a purchased plan the current one', async () => {
  await chooseYearlyPlan('success');

  expect(await screen.findByRole('button', { name: 'Choose Monthly' })).toBeOnTheScreen();
});

it.each([
  ['cancel', 'Purchase cancelled. Nothing changed.'],
  ['failure', "The store couldn't finish this. Your plan is unchanged."],
])('keeps the plan and says so after a %s', async (outcome, expectedMessage) => {
  await chooseYearlyPlan(outcome);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose Yearly' })).toBeOnTheScreen();
});

it('is not offered in Settings without a billing service', async () => {
  await renderScreen(<SettingsScreen />);

  expect(screen.queryByText('Subscription')).toBeNull();
});
