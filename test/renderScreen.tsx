import {
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import {
  isValidElement,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';

import { ServicesContext, type Services } from '@/contexts/ServicesContext';
import { useWorkplace } from '@/contexts/SessionContext';
import { SessionProvider } from '@/contexts/SessionProvider';
import { SyncProvider } from '@/contexts/SyncProvider';
import { SyncEngine } from '@/sync/SyncEngine';
import { FAKE_API_URL } from '@dev/fakeServer';

import { TEST_BRANCH_ID } from './records';
import { TEST_USER, TestServer, type TestServerOptions } from './TestServer';

export interface RenderScreenOptions extends TestServerOptions {
  /** The route's params. */
  params?: object;
  /** The device has synced once, and then lost its connection. */
  isOffline?: boolean;
  services?: Partial<Services>;
}

export interface RenderedScreen {
  server: TestServer;
  engine: SyncEngine;
  /** What the screen dispatched that leads away from it, Back included. */
  navigation: { actions: NavigationAction[] };
  signOut: jest.Mock;
}

const Stack = createNativeStackNavigator<ParamListBase>();
const runningEngines: SyncEngine[] = [];

// Queries notify their components from a timer, which is outside any act() of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(() => {
  for (const engine of runningEngines.splice(0)) engine.stop();
});

interface TestSessionProps {
  signOut: () => Promise<void>;
  children: ReactNode;
}

function TestSession({ signOut, children }: TestSessionProps): ReactElement | null {
  const workplace = useWorkplace();
  const [branchId, selectBranch] = useState(TEST_BRANCH_ID);
  const branch = workplace?.branches.find(({ id }) => id === branchId);
  if (!workplace || !branch) return null;

  const session = { workplace, user: TEST_USER, branch, selectBranch, signOut };
  return <SessionProvider {...session}>{children}</SessionProvider>;
}

/** Renders a screen for a signed-in user, with a real sync engine and the fake server. */
export async function renderScreen(
  screen: ReactElement | ((props: never) => ReactNode),
  options: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  const server = new TestServer(options);
  const engine = new SyncEngine(server.createSyncOptions());
  await engine.client.pull();
  if (options.isOffline) {
    server.isReachable = false;
    await engine.refresh();
  }
  runningEngines.push(engine);

  const actions: NavigationAction[] = [];
  const signOut = jest.fn(async () => undefined);
  const services = { apiUrl: FAKE_API_URL, fetch: server.fetch, ...options.services };
  const component = (isValidElement(screen) ? () => screen : screen) as ComponentType;

  render(
    <ServicesContext value={services}>
      <SyncProvider engine={engine}>
        <TestSession signOut={signOut}>
          <NavigationContainer onUnhandledAction={(action) => actions.push(action)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="TestScreen"
                component={component}
                initialParams={options.params}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </TestSession>
      </SyncProvider>
    </ServicesContext>,
  );
  await act(async () => {
    engine.start();
    await Promise.allSettled([engine.client.pull()]);
  });
  return { server, engine, navigation: { actions }, signOut };
}
