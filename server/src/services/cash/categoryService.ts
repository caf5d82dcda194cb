import type { CashCategoryChanges, CashCategoryInput } from '../../domain/cash/cashInputs';
import { ConflictError } from '../../domain/errors';
import { CashCategory } from '../../models/CashCategory';
import type { WriteContext } from '../context';
import { getOwnedRow } from '../scope';
import { trackChange } from '../sync/changeLog';

async function assertNameIsFree(context: WriteContext, name: string): Promise<void> {
  const matchCount = await CashCategory.count({
    where: { businessId: context.business.id, name },
    transaction: context.transaction,
  });
  if (matchCount > 0)
    throw new ConflictError('category_name_taken', `name ${name} belongs to another category`, {
      name,
    });
}

export async function createCategory(
  context: WriteContext,
  input: CashCategoryInput,
): Promise<CashCategory> {
  await assertNameIsFree(context, input.name);
  const category = await CashCategory.create(
    { ...input, businessId: context.business.id },
    { transaction: context.transaction },
  );
  trackChange(context, { type: 'cashCategory', id: category.id });
  return category;
}

export async function updateCategory(
  context: WriteContext,
  id: string,
  changes: CashCategoryChanges,
): Promise<void> {
  const category = await getOwnedRow(context, CashCategory, id);
  if (changes.name && changes.name !== category.name) await assertNameIsFree(context, changes.name);
  await category.update(changes, { transaction: context.transaction });
  trackChange(context, { type: 'cashCategory', id });
}
