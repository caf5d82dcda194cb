import type { MutationDefinitions } from './mutationDefinition';

export const clinicMutations = {} satisfies MutationDefinitions;
