import { ApiError } from '@domain/errors';

import { systemClock, type Clock } from '@/platform/clock';

import { FakeAccounts } from './fakeServer/FakeAccounts';
import {
  createJsonResponse,
  createRoutes,
  type FakeRequest,
  type FakeRoutes,
} from './fakeServer/routes';

export const FAKE_API_URL = 'http://fake-server.invalid';

/** Returns the values of the pattern's `:name` segments, or null when it does not match. */
function matchRoute(pattern: string, requestLine: string): Record<string, string> | null {
  const patternSegments = pattern.split('/');
  const segments = requestLine.split('/');
  if (segments.length !== patternSegments.length) return null;

  const params: Record<string, string> = {};
  for (const [index, segment] of segments.entries()) {
    const patternSegment = patternSegments[index];
    if (patternSegment?.startsWith(':')) params[patternSegment.slice(1)] = segment;
    else if (patternSegment !== segment) return null;
  }
  return params;
}

async function parseRequest(request: Request, signal?: AbortSignal): Promise<FakeRequest> {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type')?.includes('json');
  return {
    method: request.method,
    path: url.pathname,
    params: {},
    query: Object.fromEntries(url.searchParams),
    body: isJson ? JSON.parse(await request.text()) : undefined,
    token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? '',
    signal,
  };
}

/** An in-memory server with the account and sync routes. Hand its `fetch` to the app. */
export class FakeServer {
  readonly accounts = new FakeAccounts();
  readonly requests: FakeRequest[] = [];
  /** A test may add or replace routes. */
  readonly routes: FakeRoutes;
  isReachable = true;

  constructor(clock: Clock = systemClock) {
    this.routes = createRoutes(this.accounts, clock);
  }

  fetch: typeof fetch = async (input, init) => {
    const signal = init?.signal ?? undefined;
    const request = await parseRequest(new Request(input, init), signal);
    this.assertConnected(signal);
    this.requests.push(request);
    const response = await this.handleRequest(request);
    this.assertConnected(signal);
    return response;
  };

  private assertConnected(signal: AbortSignal | undefined): void {
    if (signal?.aborted) throw new Error('The request was aborted');
    if (!this.isReachable) throw new TypeError('Network request failed');
  }

  private async handleRequest(request: FakeRequest): Promise<Response> {
    try {
      const result = await this.runRoute(request);
      if (result instanceof Response) return result;
      if (result === undefined) return new Response(null, { status: 204 });
      return createJsonResponse(result, 200);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return createJsonResponse(error.toBody(), error.status);
    }
  }

  private runRoute(request: FakeRequest): unknown {
    const requestLine = `${request.method} ${request.path}`;
    for (const [pattern, route] of Object.entries(this.routes)) {
      const params = matchRoute(pattern, requestLine);
      if (params) return route({ ...request, params });
    }
    throw new ApiError(404, 'unknown_route', `${requestLine} is not a route`);
  }
}
