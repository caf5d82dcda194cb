import { z } from 'zod';

import { PET_SEXES } from '../enums';

export const customerRecord = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    email: z.string().nullable(),
    notes: z.string(),
    noMarketing: z.boolean(),
    createdAt: z.string(),
  })
  .meta({ id: 'Customer' });

export const petRecord = z
  .object({
    id: z.string(),
    customerId: z.string(),
    name: z.string(),
    species: z.string(),
    breed: z.string(),
    sex: z.enum(PET_SEXES),
    birthDate: z.string().nullable(),
    /** The API path `/photos/{id}`. */
    photoUrl: z.string().nullable(),
    weightKg: z.number().nullable(),
    /** Allergies and handling warnings. */
    alerts: z.string(),
    deceased: z.boolean(),
  })
  .meta({ id: 'Pet' });
