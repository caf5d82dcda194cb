import { randomUUID } from 'node:crypto';

import type { ItemChangesInput, ItemInput } from '../domain/catalog/itemInputs';
import type { ControllerRequest } from '../http/route';
import type { IdParams, IdResponse } from '../schemas/commonSchemas';
import type { PostingResponse } from '../schemas/stockSchemas';
import { createItems } from '../services/catalog/createItems';
import { updateItems } from '../services/catalog/updateItems';
import { claimOperation } from '../services/idempotency';
import { runWriteTransaction } from '../services/transactions';

export function createItem({
  context,
  body,
}: ControllerRequest<{ body: ItemInput }>): Promise<PostingResponse> {
  const id = body.id ?? randomUUID();
  return runWriteTransaction(context, async (writeContext) => {
    const isNew = await claimOperation(writeContext, id, 'item.create');
    if (isNew) await createItems(writeContext, [{ ...body, id }]);
    return { id, isReplay: !isNew };
  });
}

export function updateItem({
  context,
  params: { id },
  body,
}: ControllerRequest<{ params: IdParams; body: ItemChangesInput }>): Promise<IdResponse> {
  return runWriteTransaction(context, async (writeContext) => {
    await updateItems(writeContext, [{ ...body, id }]);
    return { id };
  });
}
