import type { saleMutations } from '../../domain/mutations/saleMutations';
import type { MutationHandlers } from '../sync/mutationHandler';
import { completeSale } from './completeSale';

export const saleHandlers: MutationHandlers<keyof typeof saleMutations> = {
  'sale.complete': completeSale,
};
