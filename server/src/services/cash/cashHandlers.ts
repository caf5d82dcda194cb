import type { cashMutations } from '../../domain/mutations/cashMutations';
import type { MutationHandlers } from '../sync/mutationHandler';

export const cashHandlers: MutationHandlers<keyof typeof cashMutations> = {};
