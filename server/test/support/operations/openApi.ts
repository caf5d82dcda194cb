import document from '../../../openapi.json';
import { removeVariant } from '.';

const routesByName = new Map(
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, route]) => [`${method.toUpperCase()} ${path}`, route]),
  ),
);

const mutationsByType = new Map(
  document.components.schemas.Mutation.anyOf.map((schema) => [
    schema.properties.type.enum[0],
    schema,
  ]),
);

export const DOCUMENTED_OPERATIONS = [...routesByName.keys(), ...mutationsByType.keys()];

function buildParameterSchema(route, location: 'path' | 'query') {
  const parameters = (route.parameters ?? []).filter((parameter) => parameter.in === location);
  return Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
}

/** Returns the JSON schemas of an operation's path parameters, query parameters, body or mutation. */
export function getRequestSchemas(operation: string) {
  const name = removeVariant(operation);
  const route = routesByName.get(name);
  if (!route) return { params: {}, query: {}, mutation: mutationsByType.get(name) };
  return {
    params: buildParameterSchema(route, 'path'),
    query: buildParameterSchema(route, 'query'),
    body: Object.values(route.requestBody?.content ?? {})[0]?.schema,
  };
}
