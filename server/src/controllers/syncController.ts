import type { ControllerRequest } from '../http/route';
import type { IdParams } from '../schemas/commonSchemas';
import type {
  PullQuery,
  PullResponse,
  PushBody,
  PushResponse,
  RegisterDeviceBody,
  RegisterDeviceResponse,
} from '../schemas/syncSchemas';
import * as deviceService from '../services/sync/deviceService';
import { pollChanges } from '../services/sync/longPoll';
import * as pushService from '../services/sync/pushService';
import * as rejectedMutations from '../services/sync/rejectedMutations';
import { runWriteTransaction } from '../services/transactions';

export function registerDevice({
  context,
  body,
}: ControllerRequest<{ body: RegisterDeviceBody }>): Promise<RegisterDeviceResponse> {
  return runWriteTransaction(context, (writeContext) =>
    deviceService.registerDevice(writeContext, body.name),
  );
}

export function pullChanges({
  context,
  query,
}: ControllerRequest<{ query: PullQuery }>): Promise<PullResponse> {
  return pollChanges(context, query);
}

export async function pushMutations({
  context,
  body,
  response,
}: ControllerRequest<{ body: PushBody }>): Promise<PushResponse> {
  const result = await runWriteTransaction(context, (writeContext) =>
    pushService.pushMutations(writeContext, body),
  );
  response.status(result.results.find(({ error }) => error)?.status ?? 200);
  return result;
}

export function recordRejectedMutation({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    rejectedMutations.recordRejectedMutation(writeContext, params.id),
  );
}

export function dismissRejectedMutation({
  context,
  params,
}: ControllerRequest<{ params: IdParams }>): Promise<void> {
  return runWriteTransaction(context, (writeContext) =>
    rejectedMutations.dismissRejectedMutation(writeContext, params.id),
  );
}
