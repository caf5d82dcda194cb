import { z } from 'zod';

import { ValidationError } from '../errors';
import { idField, instantField, nameField, parseInput } from '../fields';
import { bookingMutations } from './bookingMutations';
import { cashMutations } from './cashMutations';
import { clinicMutations } from './clinicMutations';
import { customerMutations } from './customerMutations';
import { saleMutations } from './saleMutations';

/** Every write that works offline and reaches the server through `POST /sync`. */
export const mutationDefinitions = {
  ...bookingMutations,
  ...cashMutations,
  ...clinicMutations,
  ...customerMutations,
  ...saleMutations,
};

export type MutationType = keyof typeof mutationDefinitions;
export type PayloadOf<Type extends MutationType> = z.infer<
  (typeof mutationDefinitions)[Type]['payload']
>;

export const MUTATION_TYPES = Object.keys(mutationDefinitions) as MutationType[];

/** Far deeper than any payload, and shallow enough to store a rejected one as JSON. */
const MAX_PAYLOAD_DEPTH = 20;

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

/** `type` and `payload` are checked later, so that one bad mutation does not fail its whole push. */
export const mutationEnvelope = z.object({
  id: idField,
  type: nameField,
  createdAt: instantField,
  /** True when the server could not be reached at the time. */
  offlineCreated: z.boolean(),
  /** True when the app showed the write as saved before the server answered. */
  shownAsSaved: z.boolean().optional(),
  payload: z.unknown().refine((payload) => isWithinDepth(payload, MAX_PAYLOAD_DEPTH), {
    message: `payload must nest at most ${MAX_PAYLOAD_DEPTH} levels`,
  }),
});

export type MutationEnvelope = z.infer<typeof mutationEnvelope>;

export function parseMutationType(type: string): MutationType {
  const mutationType = MUTATION_TYPES.find((candidate) => candidate === type);
  if (!mutationType) {
    throw new ValidationError('unknown_mutation_type', `type ${type} is not a mutation type`, {
      type,
    });
  }
  return mutationType;
}

export function parsePayload<Type extends MutationType>(
  type: Type,
  payload: unknown,
): PayloadOf<Type> {
  return parseInput(mutationDefinitions[type].payload, payload) as PayloadOf<Type>;
}
