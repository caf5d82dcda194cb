import type { MutationDefinitions } from './mutationDefinition';

export const cashMutations = {} satisfies MutationDefinitions;
