import { hasPermission } from '@domain/permissions';
import { pressButton } from '@test/interactions';
import { render, screen } from '@testing-library/react-native';

import { Button, Screen, UiProvider, useUnsavedChangesGuard } from '@/components/ui';
import { SessionContext } from '@/contexts/SessionContext';

import { AppNavigator } from './AppNavigator';

// The tab navigator updates its state from a timer after each switch.
jest.useFakeTimers();

function HomeScreen({ navigation }) {
  return (
    <Screen title="Today">
      <Button label="Open customers" onPress={() => navigation.navigate('Customers')} />
      <Button label="Open form" onPress={() => navigation.navigate('Form')} />
      <Button label="Open receipt" onPress={() => navigation.navigate('Receipt')} />
    </Screen>
  );
}

function ReceiptScreen({ navigation }) {
  return (
    <Screen title="Receipt">
      <Button
        label="New sale"
        onPress={() => navigation.navigate('Sell', { title: 'Next sale' })}
      />
    </Screen>
  );
}

function SellScreen({ route }) {
  return <Screen title={route.params?.title} />;
}

function CustomersScreen() {
  return <Screen title="Customer list" />;
}

function FormScreen() {
  useUnsavedChangesGuard(true);
  return <Screen title="Form" />;
}

const screens = [
  { name: 'Home', path: '', component: HomeScreen },
  { name: 'Sell', path: 'sell', component: SellScreen },
  { name: 'Customers', path: 'customers', component: CustomersScreen },
  { name: 'Receipt', path: 'receipt', component: ReceiptScreen },
  { name: 'Form', path: 'form', component: FormScreen },
];

function renderNavigator(role) {
  const staff = { name: 'Maya', role, permissionOverrides: {} };
  const can = (permission) => hasPermission(staff, permission);
  render(
    <UiProvider>
      <SessionContext value={{ staff, can }}>
        <AppNavigator screens={screens} />
      </SessionContext>
    </UiProvider>,
  );
}

it("opens a role's own destination as a tab", async () => {
  renderNavigator('cashier');

  await pressButton('Open customers');

  expect(screen.getByRole('tab', { name: 'Customers' })).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Go back' })).toBeNull();
});

it('pushes any other destination with a Back button', async () => {
  renderNavigator('owner');

  await pressButton('Open customers');

  expect(screen.getByRole('heading', { name: 'Customer list' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

it('opens a tab with params from a pushed screen', async () => {
  renderNavigator('cashier');

  await pressButton('Open receipt');
  await pressButton('New sale');

  expect(await screen.findByRole('heading', { name: 'Next sale' })).toBeOnTheScreen();
});

it('asks before leaving unsaved changes', async () => {
  renderNavigator('owner');

  await pressButton('Open form');
  await pressButton('Go back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
