import express, { Router, type RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

import { parseInput } from '../domain/fields';
import { LIMITS } from '../domain/limits';
import { authorize } from '../middleware/authorize';
import type { AppContext } from '../services/context';
import type { Route } from './route';

function createAuthorizer(context: AppContext, route: Route): RequestHandler {
  return async (request, response, next) => {
    response.locals.context = await authorize(context, route, request);
    next();
  };
}

function createBodyParser({ maxFileBytes }: Route): RequestHandler {
  if (maxFileBytes) return express.raw({ limit: maxFileBytes, type: () => true });
  return express.json({ limit: LIMITS.jsonBodyBytes });
}

function createHandler(route: Route): RequestHandler {
  return async (request, response) => {
    const result = await route.controller({
      context: response.locals.context,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      clientAddress: ipKeyGenerator(request.ip ?? ''),
      response,
    });

    if (route.response) response.json(route.response.parse(result));
    else if (!route.responseFileType) response.status(204).end();
  };
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    // Authorize first, so that a stranger cannot make the server read a large body.
    router[route.method](
      expressPath,
      createAuthorizer(context, route),
      createBodyParser(route),
      createHandler(route),
    );
  }
  return router;
}
