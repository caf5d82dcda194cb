import { ApiError, type ErrorBody } from '@domain/errors';
import createClient, { type Client } from 'openapi-fetch';

import { systemClock, type Clock } from '@/platform/clock';

import type { paths } from './generated';

export const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = Client<paths>;

export interface ApiConnection {
  apiUrl: string;
  fetch: typeof fetch;
  token: string | null;
}

export interface ApiClientOptions extends ApiConnection {
  timeoutMs?: number;
  clock?: Clock;
  onUnauthorized?: (error: ApiError) => void;
}

/** The server's own refusal. `body` may hold more than the error, as a rejected push does. */
export class ResponseError extends ApiError {
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(status, body.code, body.message, body.details);
    this.body = body;
  }
}

/** True when the server gave no answer, so a write may or may not have reached it. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the response body. The client throws on every failure, so there is no error to check. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  return data as Data;
}

/** Sends `request` and reads its whole body within the timeout. */
async function fetchText(
  request: Request,
  { fetch, clock = systemClock, timeoutMs = REQUEST_TIMEOUT_MS }: ApiClientOptions,
): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const cancelTimeout = clock.startTimer(abortRequest, timeoutMs);
  request.signal?.addEventListener('abort', abortRequest);
  if (request.signal?.aborted) abortRequest();

  try {
    const response = await fetch(request, { signal: controller.signal });
    return { response, text: await response.text() };
  } catch (error) {
    if (request.signal?.aborted) throw error;
    if (controller.signal.aborted) {
      throw new ApiError(0, 'timeout', `${request.method} ${request.url} exceeded ${timeoutMs} ms`);
    }
    throw new ApiError(0, 'network_error', `${request.method} ${request.url} failed: ${error}`);
  } finally {
    cancelTimeout();
    request.signal?.removeEventListener('abort', abortRequest);
  }
}

async function sendRequest(request: Request, options: ApiClientOptions): Promise<Response> {
  const { response, text } = await fetchText(request, options);
  const { status } = response;
  if (status === 204) return new Response(null, { status });

  // The server always answers in JSON. Anything else comes from a proxy or a captive portal.
  if (!response.headers.get('Content-Type')?.includes('json')) {
    if (status === 413) {
      const message = `a proxy refused the body of ${request.url}`;
      throw new ResponseError(status, { code: 'body_too_large', message, details: {} });
    }
    throw new ApiError(0, 'network_error', `${request.url} answered ${status} without JSON`);
  }
  if (response.ok) return new Response(text, { status });

  const error = new ResponseError(status, JSON.parse(text));
  if (status === 401) options.onUnauthorized?.(error);
  throw error;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: options.apiUrl,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: (request) => sendRequest(request, options),
  });
}
