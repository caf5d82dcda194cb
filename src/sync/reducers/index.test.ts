import { MUTATION_TYPES } from '@domain/mutations';

import { messages } from '@/i18n/en/sync';

import { reducers } from './index';

it.each(MUTATION_TYPES)('%s has a reducer', (type) => {
  expect(reducers).toHaveProperty([type]);
});

it.each(MUTATION_TYPES)('%s has a name for the sync screens', (type) => {
  expect(messages.mutationTypes).toHaveProperty(type.replaceAll('.', '_'));
});
