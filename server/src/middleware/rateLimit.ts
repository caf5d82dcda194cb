import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { ApiError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import { readBearerToken } from './authorize';

/** Counts per token, or per IP address without one, in this instance's memory. */
export function createRateLimit(): RequestHandler {
  const limit = LIMITS.requestsPerMinute;
  return rateLimit({
    windowMs: 60_000,
    limit,
    keyGenerator: (request) => readBearerToken(request) ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) =>
      next(
        new ApiError(429, 'too_many_requests', `the limit is ${limit} requests a minute`, {
          limit,
        }),
      ),
  });
}
