import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Leaves out headers, query and body: they hold tokens, searches and medical text. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startTime = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
