import { useIsFetching } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { TEST_TODAY } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { samplePathParams, sampleRecords, sampleRoutes } from '@test/sampleBusiness';

import { createRoutePlan } from './routePlan';
import { RoutePlanContext } from './RoutePlanContext';
import { appScreens } from './screens';

const routePlan = createRoutePlan({
  screens: appScreens,
  role: 'owner',
  can: () => true,
  hasSidebar: false,
});

const REQUIRED_QUERY_PARAMS = {
  ReportRecords: { from: '2026-03-01', to: TEST_TODAY, branch: 'all' },
};

function getRouteParams({ name, path }) {
  const params = { ...REQUIRED_QUERY_PARAMS[name] };
  for (const [, paramName] of path.matchAll(/:(\w+)/g)) {
    expect(samplePathParams).toHaveProperty(paramName);
    params[paramName] = samplePathParams[paramName];
  }
  return params;
}

/** Renders the route's screen and waits until its requests are answered. */
async function openRoute(definition) {
  function Route(props) {
    const requestCount = useIsFetching();
    return (
      <View testID="route" aria-busy={requestCount > 0}>
        <ErrorBoundary>
          <RoutePlanContext value={routePlan}>
            <definition.component {...props} />
          </RoutePlanContext>
        </ErrorBoundary>
      </View>
    );
  }

  const params = getRouteParams(definition);
  await renderScreen(Route, { params, records: sampleRecords, routes: sampleRoutes });
  await waitFor(() => expect(screen.getByTestId('route')).not.toBeBusy());
}

it.each(appScreens)('opens $name with a heading and without an error', async (definition) => {
  await openRoute(definition);

  expect(screen.getAllByRole('heading', { name: /\S/ })[0]).toBeOnTheScreen();
  // The error boundary and every failed request offer Retry.
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
