import type { Transaction } from 'sequelize';

import type { BusinessInput } from '../../domain/accountInputs';
import { getCurrencyExponent } from '../../domain/currencies';
import { ConflictError } from '../../domain/errors';
import { Business } from '../../models/Business';
import { Staff } from '../../models/Staff';
import type { CreateBusinessResponse } from '../../schemas/accountSchemas';
import { createDefaultCategories } from '../cash/defaultCategories';
import type { Actor, UserContext, WriteContext } from '../context';
import { saveChanges, trackChange } from '../sync/changeLog';
import { createBranch } from './branchService';

export async function assertUserHasNoBusiness(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  if ((await Staff.count({ where: { userId }, transaction })) > 0) {
    throw new ConflictError('already_in_business', `user ${userId} already belongs to a business`);
  }
}

/** Creates a business with its first branch, and makes the user its Owner. */
export function createBusiness(
  context: UserContext,
  { branch: branchInput, ...settings }: BusinessInput,
): Promise<CreateBusinessResponse> {
  const { user } = context;
  const now = context.clock.now();

  return context.database.transaction(async (transaction) => {
    await assertUserHasNoBusiness(user.id, transaction);

    const currencyExponent = getCurrencyExponent(settings.currency);
    const business = await Business.create(
      { ...settings, currencyExponent, createdAt: now },
      { transaction },
    );
    const owner = await Staff.create(
      {
        businessId: business.id,
        userId: user.id,
        name: user.name,
        email: user.email,
        role: 'owner',
      },
      { transaction },
    );

    const actor: Actor = {
      staffId: owner.id,
      businessId: business.id,
      role: 'owner',
      permissionOverrides: {},
      active: true,
      branches: [],
    };
    const writeContext: WriteContext = {
      ...context,
      actor,
      business,
      transaction,
      now,
      changes: [],
    };
    trackChange(writeContext, { type: 'business', id: business.id });
    trackChange(writeContext, { type: 'staff', id: owner.id });
    const branch = await createBranch(writeContext, branchInput);
    await createDefaultCategories(writeContext);
    await saveChanges(writeContext);

    return { business: { id: business.id }, branch: { id: branch.id } };
  });
}
