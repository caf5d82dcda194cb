import type { customerMutations } from '../../domain/mutations/customerMutations';
import { Customer } from '../../models/Customer';
import { Pet } from '../../models/Pet';
import { getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';
import type { MutationHandlers } from '../sync/mutationHandler';

export const customerHandlers: MutationHandlers<keyof typeof customerMutations> = {
  async 'customer.create'(context, payload) {
    await Customer.create(
      { ...payload, businessId: context.business.id, createdAt: context.occurredAt },
      { transaction: context.transaction },
    );
    trackChange(context, { type: 'customer', id: payload.id });
  },

  async 'customer.update'(context, { id, ...changes }) {
    const customer = await getOwnedRow(context, Customer, id);
    await customer.update(changes, { transaction: context.transaction });
    trackChange(context, { type: 'customer', id });
  },

  async 'pet.create'(context, payload) {
    await getOwnedRow(context, Customer, payload.customerId);
    await Pet.create(
      { ...payload, businessId: context.business.id, createdAt: context.occurredAt },
      { transaction: context.transaction },
    );
    trackChange(context, { type: 'pet', id: payload.id });
  },

  async 'pet.update'(context, { id, ...changes }) {
    const pet = await getOwnedRow(context, Pet, id);
    if (changes.customerId) await getOwnedRow(context, Customer, changes.customerId);
    await pet.update(changes, { transaction: context.transaction });
    trackChange(context, { type: 'pet', id });
  },
};
