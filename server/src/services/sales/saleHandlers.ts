import { ApiError } from '../../domain/errors';
import type { saleMutations } from '../../domain/mutations/saleMutations';
import type { MutationHandlers } from '../sync/mutationHandler';

export const saleHandlers: MutationHandlers<keyof typeof saleMutations> = {
  'sale.complete': () =>
    Promise.reject(new ApiError(501, 'not_implemented', 'sale.complete has no handler')),
};
