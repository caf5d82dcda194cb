import type { Response } from 'express';
import type { z } from 'zod';

import type { Permission } from '../domain/permissions';
import type { AppContext, StaffContext, UserContext } from '../services/context';

/**
 * Who may call a route: anyone, any signed-in user, any staff member, or staff who hold a
 * permission (with a list, any one of them).
 */
export type Access = 'public' | 'user' | 'staff' | Permission | Permission[];

interface ContextByAccess {
  public: AppContext;
  user: UserContext;
}

type ContextOf<RouteAccess> = RouteAccess extends keyof ContextByAccess
  ? ContextByAccess[RouteAccess]
  : StaffContext;

/** What a controller receives: its context and the parsed `params`, `query` and `body` of `Input`. */
export type ControllerRequest<Input = object, Context = StaffContext> = Input & {
  context: Context;
  clientAddress: string;
  response: Response;
};

interface RouteDefinition<RouteAccess, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/items/{id}`. */
  path: string;
  summary: string;
  access: RouteAccess;
  allowsDeactivatedStaff?: boolean;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Makes the body a file of at most this size; `body` then parses a Buffer. */
  maxFileBytes?: number;
  /** Fields that it does not declare are dropped. Without it the answer is 204. */
  response?: z.ZodType<unknown, Result>;
  /** The media type of a file that the controller writes to `response` itself. */
  responseFileType?: string;
  /** More precise schemas for the OpenAPI file, where validation happens in a later step. */
  documented?: { body?: z.ZodType; response?: z.ZodType };
  controller(
    request: ControllerRequest<
      { params: NoInfer<Params>; query: NoInfer<Query>; body: NoInfer<Body> },
      ContextOf<NoInfer<RouteAccess>>
    >,
  ): Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** Checks at compile time that the controller matches the route's schemas and access. */
export function defineRoute<const RouteAccess extends Access, Params, Query, Body, Result = void>(
  route: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
): Route {
  return route as Route;
}
