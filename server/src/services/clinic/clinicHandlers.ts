import type { clinicMutations } from '../../domain/mutations/clinicMutations';
import type { MutationHandlers } from '../sync/mutationHandler';

export const clinicHandlers: MutationHandlers<keyof typeof clinicMutations> = {};
