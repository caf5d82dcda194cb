import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';

import { errorResponse } from '../schemas/commonSchemas';
import type { Route } from './route';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

const FILE_SCHEMA = { type: 'string', format: 'binary' } as const;

function describeBody(route: Route): RequestBody {
  if (route.maxFileBytes) {
    return { required: true, content: { 'application/octet-stream': { schema: FILE_SCHEMA } } };
  }
  const schema = route.documented?.body ?? route.body;
  return schema && { required: true, content: { 'application/json': { schema } } };
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (route.responseFileType) {
    return {
      200: {
        description: 'The file',
        content: { [route.responseFileType]: { schema: FILE_SCHEMA } },
      },
    };
  }
  const schema = route.documented?.response ?? route.response;
  if (!schema) return { 204: { description: 'Done' } };
  return { 200: { description: 'Done', content: { 'application/json': { schema } } } };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    description: `Access: ${[route.access].flat().join(' or ')}`,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Refused or failed',
        content: { 'application/json': { schema: errorResponse } },
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Pawtally API',
      version: '1.0.0',
      description: "Amounts are integers in the currency's minor unit.",
    },
  });
}
