import type { MutationDefinitions } from './mutationDefinition';

export const bookingMutations = {} satisfies MutationDefinitions;
