import { ForbiddenError } from '@domain/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button, Text } from '@/components/ui';
import { useRecords } from '@/sync/hooks';
import { buildRecord, TEST_NOW } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { useApi } from './ApiContext';
import { readData } from './client';
import { useApiMutation } from './useApiMutation';
import { usePersistedQuery } from './usePersistedQuery';

function HealthQuery() {
  const api = useApi();
  const { data, error, savedAt, refetch } = usePersistedQuery({
    queryKey: ['health'],
    queryFn: ({ signal }) => readData(api.GET('/health', { signal })),
    meta: { refreshOn: ['sale'] },
  });
  const text = error?.code ?? [data?.status, savedAt].filter(Boolean).join(' saved at ');
  return <Button label={text} onPress={refetch} />;
}

async function renderQuery(options = {}) {
  let answerCount = 0;
  const routes = { 'GET /health': () => ({ status: `answer ${(answerCount += 1)}` }) };
  return renderScreen(<HealthQuery />, { routes, ...options });
}

it('refetches a query when a record of its type is pulled', async () => {
  const { server } = await renderQuery();
  await screen.findByText('answer 1');

  server.putRecord('sale', buildRecord('sale'));

  expect(await screen.findByText('answer 2')).toBeOnTheScreen();
});

it('refetches a failed query on reconnecting', async () => {
  const { server, engine } = await renderQuery({ isOffline: true });
  await screen.findByText('network_error');

  server.isReachable = true;
  await act(engine.refresh);

  expect(await screen.findByText('answer 1')).toBeOnTheScreen();
});

it('shows the saved result and its time when the server is unreachable', async () => {
  const { server } = await renderQuery();
  const button = await screen.findByText('answer 1');
  server.isReachable = false;

  fireEvent.press(button);

  expect(await screen.findByText(`answer 1 saved at ${TEST_NOW}`)).toBeOnTheScreen();
});

it('shows a refusal instead of the saved result', async () => {
  const { server } = await renderQuery();
  const button = await screen.findByText('answer 1');
  server.routes['GET /health'] = () => {
    throw new ForbiddenError('permission_denied', 'role lacks permission');
  };

  fireEvent.press(button);

  expect(await screen.findByText('permission_denied')).toBeOnTheScreen();
});

it('has the change in the local copy when a REST write resolves', async () => {
  function ItemCreator() {
    const api = useApi();
    const { mutate, isSuccess } = useApiMutation(() => api.POST('/items', { body: {} }));
    const itemCount = useRecords('item').length;
    return isSuccess ? <Text>{itemCount} saved</Text> : <Button label="Save" onPress={mutate} />;
  }
  const { server } = await renderScreen(<ItemCreator />);
  server.routes['POST /items'] = () => server.putRecord('item', buildRecord('item'));

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(/saved/)).toHaveTextContent('1 saved');
});
