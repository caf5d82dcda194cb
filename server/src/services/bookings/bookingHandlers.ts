import type { bookingMutations } from '../../domain/mutations/bookingMutations';
import type { MutationHandlers } from '../sync/mutationHandler';

export const bookingHandlers: MutationHandlers<keyof typeof bookingMutations> = {};
