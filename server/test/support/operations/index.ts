import { buildMutation, createClient } from '../testClient';
import { accountRequests } from './accountRequests';
import { mutationPayloads } from './mutationPayloads';
import { postingRequests } from './postingRequests';
import { readRequests } from './readRequests';
import type { ApiRequest, Caller } from './requestTypes';
import { generateId, type Scenario } from './scenario';
import { setupRequests } from './setupRequests';

// An operation is a route (`GET /sales/{id}`) or a mutation type (`sale.complete`). Further words
// name a variant that has other permissions or fields (`POST /items service`).

const routeRequests = { ...accountRequests, ...readRequests, ...setupRequests, ...postingRequests };

export const OPERATIONS = [...Object.keys(routeRequests), ...Object.keys(mutationPayloads)];

export function removeVariant(operation: string) {
  return /^([A-Z]+ )?\S+/.exec(operation)[0];
}

/** Returns a valid request, after creating any record that it would use up. */
export async function buildRequest(
  operation: string,
  scenario: Scenario,
  caller: Caller = scenario.owner,
): Promise<ApiRequest> {
  if (operation in routeRequests) return routeRequests[operation](scenario, caller);
  const payload = await mutationPayloads[operation](scenario);
  return { mutation: buildMutation(removeVariant(operation), payload, { id: generateId() }) };
}

/** Every string can be encoded this way, also one with an unpaired surrogate. */
function encodeValue(value: unknown) {
  return encodeURIComponent(Buffer.from(String(value)).toString());
}

function buildUrl(pathTemplate: string, { params, query = {} }: ApiRequest) {
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params[name]));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((entry) => `${name}=${encodeValue(entry)}`));
  return `${path}?${pairs.join('&')}`;
}

export function sendRequest(operation: string, caller: Caller, request: ApiRequest) {
  const client = createClient(request.token ?? caller.token);
  if ('mutation' in request) {
    return client.post('/sync', { deviceId: caller.deviceId, mutations: [request.mutation] });
  }

  const [method, pathTemplate] = operation.split(' ');
  const { body } = request;
  const pendingResponse = client.request(method.toLowerCase(), buildUrl(pathTemplate, request));
  if (body === undefined) return pendingResponse;
  if (Buffer.isBuffer(body)) return pendingResponse.send(body);
  return pendingResponse.type('json').send(JSON.stringify(body));
}

export type FieldPath = (string | number)[];

/** Returns a copy of `target` with `value` at `path`, creating any missing parent. */
export function replaceField(target, [key, ...remainingPath]: FieldPath, value: unknown) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  copy[key] = replaceField(target?.[key], remainingPath, value);
  return copy;
}
