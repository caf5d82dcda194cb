import type { MutationDefinitions } from './mutationDefinition';

export const customerMutations = {} satisfies MutationDefinitions;
