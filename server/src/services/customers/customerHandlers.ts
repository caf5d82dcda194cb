import type { customerMutations } from '../../domain/mutations/customerMutations';
import type { MutationHandlers } from '../sync/mutationHandler';

export const customerHandlers: MutationHandlers<keyof typeof customerMutations> = {};
