import { ManualClock } from '@test/ManualClock';

import { createApiClient } from './client';

const apiUrl = 'http://api.invalid';

function getMe(fetch, options = {}) {
  return createApiClient({ apiUrl, token: 'secret', fetch, ...options }).GET('/me');
}

it('sends the bearer token', async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await getMe(fetch);

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer secret');
});

it("throws the server's error", async () => {
  const body = { code: 'room_full', message: 'room is full', details: { night: '2026-03-16' } };

  const request = getMe(async () => Response.json(body, { status: 409 }));

  await expect(request).rejects.toMatchObject({ status: 409, ...body });
});

it('throws network_error when there is no answer', async () => {
  const request = getMe(() => Promise.reject(new TypeError('Network request failed')));

  await expect(request).rejects.toMatchObject({ status: 0, code: 'network_error' });
});

it("throws network_error for a captive portal's page", async () => {
  const headers = { 'Content-Type': 'text/html' };

  const request = getMe(async () => new Response('<h1>Hotel Wi-Fi</h1>', { headers }));

  await expect(request).rejects.toMatchObject({ code: 'network_error' });
});

it('throws timeout after 20 seconds', async () => {
  const clock = new ManualClock();
  const fetchUntilAborted = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  const request = getMe(fetchUntilAborted, { clock });
  await clock.fireTimer(20_000);

  await expect(request).rejects.toMatchObject({ status: 0, code: 'timeout' });
});
