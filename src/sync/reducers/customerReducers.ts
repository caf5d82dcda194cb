import { CUSTOMER_DEFAULTS, PET_DEFAULTS } from '@domain/customers/customerDefaults';

import { upsertRecord, type Reducers } from './reducer';

export const customerReducers = {
  'customer.create': (view, payload, { createdAt }) => {
    if (view.get('customer', payload.id)) return [];
    return [upsertRecord('customer', { ...CUSTOMER_DEFAULTS, ...payload, createdAt })];
  },

  'customer.update': (view, payload) => {
    const customer = view.get('customer', payload.id);
    return customer ? [upsertRecord('customer', { ...customer, ...payload })] : [];
  },

  'pet.create': (view, payload) => {
    if (view.get('pet', payload.id)) return [];
    return [upsertRecord('pet', { ...PET_DEFAULTS, ...payload })];
  },

  'pet.update': (view, payload) => {
    const pet = view.get('pet', payload.id);
    return pet ? [upsertRecord('pet', { ...pet, ...payload })] : [];
  },
} satisfies Partial<Reducers>;
