import { z } from 'zod';

import { createDecimalField } from '../fields';
import { petWeightField } from '../mutations/customerMutations';

export const TEXT_FIELDS = ['anamnesis', 'diagnosis', 'treatment'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

export const VITAL_SIGNS = ['weightKg', 'tempC', 'heartRate', 'respRate'] as const;
export type VitalSign = (typeof VITAL_SIGNS)[number];

export const BODY_SYSTEMS = [
  'general',
  'skin',
  'eyes',
  'ears',
  'mouth',
  'cardiovascular',
  'respiratory',
  'digestive',
  'urogenital',
  'musculoskeletal',
  'neurological',
  'lymphNodes',
] as const;
export type BodySystem = (typeof BODY_SYSTEMS)[number];

export const VISIT_FIELDS = [...TEXT_FIELDS, ...VITAL_SIGNS, ...BODY_SYSTEMS] as const;
export type VisitField = (typeof VISIT_FIELDS)[number];

/** What any living patient can measure, from a chilled tortoise to a finch. Not a normal range. */
export const vitalSignFields = {
  weightKg: petWeightField,
  tempC: createDecimalField(2).min(10).max(46),
  heartRate: z.int().min(1).max(1_000),
  respRate: z.int().min(1).max(400),
} satisfies Record<VitalSign, z.ZodNumber>;
