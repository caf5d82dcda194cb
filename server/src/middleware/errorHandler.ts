import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { toApiError } from '../database/constraintErrors';
import { ApiError } from '../domain/errors';

/** What Express and its body parsers throw for a request that they cannot read. */
const unreadableRequestError = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

function toRequestError(error: unknown): ApiError | null {
  const { data } = unreadableRequestError.safeParse(error);
  if (!data) return null;
  if (data.status === 413) {
    return new ApiError(413, 'body_too_large', `body exceeds the limit of ${data.limit} bytes`, {
      limit: data.limit,
    });
  }
  return new ApiError(
    data.status,
    'unreadable_request',
    `body or URL is unreadable: ${data.message}`,
  );
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError(404, 'unknown_route', `${request.method} ${request.path} is not a route`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = toApiError(error) ?? toRequestError(error);
    if (!refusal)
      logger.error({ err: error, method: request.method, path: request.path }, 'request failed');

    if (response.headersSent) {
      // Break the connection, so that the client cannot take a partial file for a whole one.
      response.destroy();
      return;
    }
    const apiError =
      refusal ?? new ApiError(500, 'internal_error', 'the server failed to handle the request');
    response.removeHeader('Content-Disposition');
    response.status(apiError.status).type('json').json(apiError.toBody());
  };
}
