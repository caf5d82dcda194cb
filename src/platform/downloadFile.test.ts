import { strToU8, zipSync } from 'fflate';

import { downloadFile, type DownloadRequest } from './downloadFile';

const mockWriter = { write: jest.fn(), share: jest.fn(), discard: jest.fn() };
jest.mock('./fileWriter', () => ({ createFileWriter: () => mockWriter }));

const archive = zipSync({ 'summary.csv': strToU8('total\r\n211000\r\n') });

/** The response sends `chunks`, then closes, fails or stays open until it is aborted. */
function createRequest(chunks: Uint8Array[], ending: 'close' | 'fail' | 'stall'): DownloadRequest {
  const fetchStub = jest.fn(async (_url, init) => {
    const remainingChunks = [...chunks];
    const body = new ReadableStream({
      start(controller) {
        init.signal.addEventListener('abort', () => controller.error(new Error('aborted')));
      },
      pull(controller) {
        if (remainingChunks.length > 0) {
          controller.enqueue(remainingChunks.shift());
        } else if (ending === 'close') {
          controller.close();
        } else if (ending === 'fail') {
          controller.error(new Error('connection reset'));
        }
      },
    });
    return new Response(body);
  });
  return {
    fetch: fetchStub,
    url: 'http://api.test/reports/sales/export',
    token: 'session-token',
    fileName: 'sales.zip',
    mimeType: 'application/zip',
  };
}

afterEach(() => jest.useRealTimers());

it('shares an archive whose end record spans two chunks', async () => {
  const request = createRequest([archive.slice(0, -10), archive.slice(-10)], 'close');

  await expect(downloadFile(request)).resolves.toBe('completed');
  expect(mockWriter.share).toHaveBeenCalledTimes(1);
});

it('sends the token as a bearer header', async () => {
  const request = createRequest([archive], 'close');

  await downloadFile(request);

  expect(request.fetch).toHaveBeenCalledWith(
    'http://api.test/reports/sales/export',
    expect.objectContaining({ headers: { Authorization: 'Bearer session-token' } }),
  );
});

it('reports the running byte count', async () => {
  const onProgress = jest.fn();
  const request = createRequest([new Uint8Array(3), new Uint8Array(4)], 'close');

  await downloadFile({ ...request, mimeType: 'text/csv', onProgress });

  expect(onProgress.mock.calls).toEqual([[3], [7]]);
});

it('discards the file when the connection fails', async () => {
  const request = createRequest([archive.slice(0, 40)], 'fail');

  await expect(downloadFile(request)).rejects.toThrow('connection reset');
  expect(mockWriter.discard).toHaveBeenCalledTimes(1);
  expect(mockWriter.share).not.toHaveBeenCalled();
});

it('rejects an archive that ends early without a network error', async () => {
  const request = createRequest([archive.slice(0, 40)], 'close');

  await expect(downloadFile(request)).rejects.toThrow('truncated after 40 bytes');
  expect(mockWriter.share).not.toHaveBeenCalled();
});

it('shares nothing when the user cancels', async () => {
  const controller = new AbortController();
  const request = createRequest([archive.slice(0, 40)], 'stall');

  const result = await downloadFile({
    ...request,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toBe('cancelled');
  expect(mockWriter.share).not.toHaveBeenCalled();
});

it('fails after 20 seconds without data', async () => {
  jest.useFakeTimers();
  const outcome = downloadFile(createRequest([], 'stall')).catch(String);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('Error: aborted');
});

it('rejects with the status of a refused request', async () => {
  const request = createRequest([], 'close');
  const refuseRequest = async () => new Response('{}', { status: 403 });

  await expect(downloadFile({ ...request, fetch: refuseRequest })).rejects.toMatchObject({
    status: 403,
  });
});
