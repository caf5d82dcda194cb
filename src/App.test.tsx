import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { storage } from '@/platform/storage';
import { tokenStore } from '@/platform/tokenStore';
import { FAKE_API_URL } from '@dev/fakeServer';
import { createJsonResponse } from '@dev/fakeServer/routes';
import { buildRecord, TEST_STAFF_ID } from '@test/records';
import { TEST_USER, TestServer } from '@test/TestServer';

import { App } from './App';

const SLOW = { timeout: 20_000 };

beforeEach(async () => {
  await AsyncStorage.clear();
  await tokenStore.remove();
});

function renderApp(server) {
  return render(<App services={{ apiUrl: FAKE_API_URL, fetch: server.fetch }} />);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name }, SLOW);
  await act(async () => fireEvent.press(button));
}

async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label, {}, SLOW)).at(-1), text);
}

async function signIn(password = TEST_USER.password) {
  await fillField('E-mail', TEST_USER.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

function findMoreTab() {
  return screen.findByRole('tab', { name: 'More' }, SLOW);
}

async function renderSignedIn(server) {
  await tokenStore.set(server.token);
  const app = renderApp(server);
  await findMoreTab();
  return app;
}

async function openRegistration(server) {
  renderApp(server);
  await pressButton('Create an account');
  await fillField('Your name', 'Olivia');
  await fillField('E-mail', 'olivia@example.com');
  await fillField('Password', 'long enough');
  await pressButton('Create account');
}

it('opens the app after sign-in, without asking a user of one branch to choose', async () => {
  renderApp(new TestServer());

  await signIn();

  expect(await findMoreTab()).toBeOnTheScreen();
});

it('says that the password is wrong and keeps the e-mail', async () => {
  renderApp(new TestServer());

  await signIn('wrong password');

  expect(await screen.findByText('The e-mail or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_USER.email);
});

it('offers Retry when the server is unreachable at sign-in', async () => {
  const server = new TestServer();
  server.isReachable = false;
  renderApp(server);
  await signIn();
  await screen.findByText(/Can't reach the server/);

  server.isReachable = true;
  await pressButton('Retry');

  expect(await findMoreTab()).toBeOnTheScreen();
});

it('asks a user of two branches to choose one', async () => {
  renderApp(new TestServer({ records: { branch: [buildRecord('branch', { name: 'Bintaro' })] } }));
  await signIn();

  await pressButton(/Bintaro/);

  expect(await findMoreTab()).toBeOnTheScreen();
});

it('starts without a connection after one sync', async () => {
  const server = new TestServer();
  (await renderSignedIn(server)).unmount();
  server.isReachable = false;

  renderApp(server);

  expect(await findMoreTab()).toBeOnTheScreen();
});

it('creates a business for a new user', async () => {
  const server = new TestServer();
  await openRegistration(server);
  await pressButton(/Create a business/);

  await fillField('Business name', 'Happy Tails');
  await fillField('Branch name', 'Kemang');
  await fillField('Branch code', 'kmg');
  await fillField('Tax rate', '11');
  await pressButton('Create business');

  await findMoreTab();
  expect(server.requests.find(({ path }) => path === '/businesses').body).toMatchObject({
    name: 'Happy Tails',
    taxRate: 11,
    pricesIncludeTax: false,
    branch: { name: 'Kemang', code: 'KMG' },
  });
});

it('says that an invite has expired', async () => {
  const expired = { code: 'invite_expired', message: 'code expired', details: {} };
  const routes = { 'POST /invites/accept': () => createJsonResponse(expired, 410) };
  await openRegistration(new TestServer({ routes }));
  await pressButton(/Join with an invite/);

  await fillField('Invite code', 'ABCD2345');
  await pressButton('Join');

  expect(await screen.findByText(/This invite has expired/)).toBeOnTheScreen();
});

it('returns to sign-in with a reason when the server ends the session', async () => {
  const server = new TestServer();
  await renderSignedIn(server);

  server.accounts.logOut(server.token);
  server.putRecord('customer', buildRecord('customer'));

  expect(await screen.findByText(/You were signed out/, {}, SLOW)).toBeOnTheScreen();
});

it('tells a deactivated user so', async () => {
  const server = new TestServer();
  await renderSignedIn(server);

  server.putRecord('staff', buildRecord('staff', { id: TEST_STAFF_ID, active: false }));

  expect(await screen.findByText('Your access was turned off', {}, SLOW)).toBeOnTheScreen();
});

it('removes the token and the local copy at sign-out', async () => {
  await renderSignedIn(new TestServer());
  fireEvent.press(await findMoreTab());

  await pressButton('Sign out');

  await screen.findByText('Welcome back');
  expect(await tokenStore.get()).toBeNull();
  await waitFor(async () => expect(await storage.listKeys('cache/')).toEqual([]));
});
