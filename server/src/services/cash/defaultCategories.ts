import type { CashClass } from '../../domain/enums';
import { CashCategory } from '../../models/CashCategory';
import type { WriteContext } from '../context';
import { trackChange } from '../sync/changeLog';

const DEFAULT_CATEGORIES: { name: string; cashClass: CashClass }[] = [
  { name: 'Rent', cashClass: 'operating_expense' },
  { name: 'Salaries', cashClass: 'operating_expense' },
  { name: 'Utilities', cashClass: 'operating_expense' },
  { name: 'Supplies', cashClass: 'operating_expense' },
  { name: 'Transport', cashClass: 'operating_expense' },
  { name: 'Marketing', cashClass: 'operating_expense' },
  { name: 'Other expenses', cashClass: 'operating_expense' },
  { name: 'Other income', cashClass: 'other_income' },
  { name: 'Stock purchases', cashClass: 'stock_purchase' },
  { name: 'Tax payments', cashClass: 'tax_payment' },
  { name: 'Equipment', cashClass: 'equipment' },
  { name: 'Owner drawings', cashClass: 'owner_drawing' },
  { name: 'Owner contributions', cashClass: 'owner_contribution' },
];

export async function createDefaultCategories(context: WriteContext): Promise<void> {
  const categories = await CashCategory.bulkCreate(
    DEFAULT_CATEGORIES.map((category) => ({ ...category, businessId: context.business.id })),
    { transaction: context.transaction },
  );
  for (const { id } of categories) trackChange(context, { type: 'cashCategory', id });
}
