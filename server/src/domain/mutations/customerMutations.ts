import { z } from 'zod';

import { PET_SEXES } from '../enums';
import {
  createDecimalField,
  dateField,
  emailField,
  idField,
  nameField,
  noteField,
  shortTextField,
} from '../fields';
import type { MutationDefinitions } from './mutationDefinition';

export const photoUrlField = z.string().regex(/^\/photos\/[0-9a-f-]{36}$/);
export const petWeightField = createDecimalField(3).positive().max(2_000);

export const customerFields = z.object({
  name: nameField,
  phone: shortTextField,
  email: emailField.nullable(),
  notes: noteField,
  noMarketing: z.boolean(),
});

export const petFields = z.object({
  customerId: idField,
  name: nameField,
  species: shortTextField,
  breed: shortTextField,
  sex: z.enum(PET_SEXES),
  birthDate: dateField.nullable(),
  photoUrl: photoUrlField.nullable(),
  weightKg: petWeightField.nullable(),
  alerts: noteField,
  deceased: z.boolean(),
});

// An update carries only the fields that changed, so two devices' edits merge.
export const customerMutations = {
  'customer.create': {
    permission: 'manageCustomers',
    payload: customerFields.partial().extend({ id: idField, name: nameField }),
  },
  'customer.update': {
    permission: 'manageCustomers',
    payload: customerFields.partial().extend({ id: idField }),
  },
  'pet.create': {
    permission: 'manageCustomers',
    payload: petFields.partial().extend({ id: idField, customerId: idField, name: nameField }),
  },
  'pet.update': {
    permission: 'manageCustomers',
    payload: petFields.partial().extend({ id: idField }),
  },
} satisfies MutationDefinitions;
