import type { MovementBody } from '../../schemas/stockSchemas';
import type { WriteContext } from '../context';
import { getActiveBranch } from '../scope';
import { MovementBatch } from './MovementBatch';
import { postTransfer, postWriteOff, toMovementSource } from './stockDocuments';
import { receiveItems } from './stockLedger';

export async function postMovement(context: WriteContext, body: MovementBody): Promise<void> {
  const { itemId } = body;
  const source = toMovementSource(body);
  switch (body.reason) {
    case 'opening':
    case 'receipt':
      await getActiveBranch(context, body.branchId);
      return receiveItems(context, { ...source, reason: body.reason }, [body]);
    case 'write_off': {
      const lines = [{ itemId, qty: Math.abs(body.qty) }];
      return postWriteOff(context, { ...body, note: body.note ?? '', lines });
    }
    case 'transfer':
      return postTransfer(context, { ...body, lines: [{ itemId, qty: Math.abs(body.qty) }] });
    case 'count': {
      const batch = await MovementBatch.open(context, source, [body]);
      batch.adjust({ itemId, reason: 'count' }, body.qty);
      return batch.save();
    }
    case 'revaluation': {
      const batch = await MovementBatch.open(context, source, [body]);
      batch.revalue(itemId, body.totalCost);
      return batch.save();
    }
  }
}
