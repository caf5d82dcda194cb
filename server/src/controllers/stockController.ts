import type { ControllerRequest } from '../http/route';
import type {
  MovementListQuery,
  MovementListResponse,
  MovementParams,
  MovementResponse,
  PostingResponse,
} from '../schemas/stockSchemas';
import type { WriteContext } from '../services/context';
import { claimOperation } from '../services/idempotency';
import * as movementHistory from '../services/stock/movementHistory';
import * as singleMovement from '../services/stock/singleMovement';
import * as stockDocuments from '../services/stock/stockDocuments';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

/** Returns a controller that runs `post` once for each `body.id`. */
function createPostingController<Body extends { id: string }>(
  operationType: string,
  post: (context: WriteContext, body: Body) => Promise<void>,
): (request: ControllerRequest<{ body: Body }>) => Promise<PostingResponse> {
  return ({ context, body }) =>
    runWriteTransaction(context, async (writeContext) => {
      const isNew = await claimOperation(writeContext, body.id, operationType);
      if (isNew) await post(writeContext, body);
      return { id: body.id, isReplay: !isNew };
    });
}

export const postMovement = createPostingController('stock.movement', singleMovement.postMovement);
export const postDelivery = createPostingController('stock.delivery', stockDocuments.postDelivery);
export const postCount = createPostingController('stock.count', stockDocuments.postCount);
export const postWriteOff = createPostingController('stock.writeOff', stockDocuments.postWriteOff);
export const postTransfer = createPostingController('stock.transfer', stockDocuments.postTransfer);
export const postRevaluation = createPostingController(
  'stock.revaluation',
  stockDocuments.postRevaluation,
);

export function listMovements({
  context,
  query,
}: ControllerRequest<{ query: MovementListQuery }>): Promise<MovementListResponse> {
  return runReadTransaction(context, (readContext) =>
    movementHistory.listMovements(readContext, query),
  );
}

export function getMovement({
  context,
  params,
}: ControllerRequest<{ params: MovementParams }>): Promise<MovementResponse> {
  return runReadTransaction(context, (readContext) =>
    movementHistory.getMovement(readContext, params.id),
  );
}
