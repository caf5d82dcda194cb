import { itemFields, type ItemChangesInput, type ItemInput } from '@domain/catalog/itemInputs';
import { COMPONENT_TYPES, DEFAULT_DURATION_MIN, isStockedType } from '@domain/catalog/itemRules';
import { ITEM_TYPES, type ItemType } from '@domain/enums';
import { levelQtyField } from '@domain/stock/stockInputs';
import { z } from 'zod';

import type { Item } from '@/api/types';
import type { FormDraft, ZodForm } from '@/components/ui';

export const itemFormSchema = itemFields
  .omit({ minimumStock: true, archived: true })
  .extend({
    type: z.enum(ITEM_TYPES),
    cost: itemFields.shape.cost.nullable(),
    branches: z.array(
      z.object({
        branchId: z.string(),
        openingQty: levelQtyField.nullable(),
        minQty: levelQtyField.nullable(),
      }),
    ),
    revaluesStock: z.boolean(),
  })
  .refine((values) => !COMPONENT_TYPES[values.type] || values.components.length > 0, {
    path: ['components'],
    params: { rule: 'components_required' },
  });

export type ItemFormValues = z.output<typeof itemFormSchema>;
export type ItemFormDraft = FormDraft<ItemFormValues>;
export type ItemForm = ZodForm<typeof itemFormSchema>;

export function buildItemDraft(
  type: ItemType,
  item: Partial<Item>,
  levels: readonly { branchId: string; minQty: number }[],
): ItemFormDraft {
  return {
    type,
    name: item.name ?? '',
    price: item.price ?? null,
    cost: item.cost ?? null,
    sku: item.sku ?? '',
    barcode: item.barcode ?? '',
    category: item.category ?? '',
    unit: item.unit ?? '',
    serviceCategory: item.serviceCategory ?? 'groom',
    durationMin: item.durationMin ?? DEFAULT_DURATION_MIN,
    components: item.components ?? [],
    branches: levels.map(({ branchId, minQty }) => {
      return { branchId, openingQty: null, minQty: minQty || null };
    }),
    revaluesStock: false,
  };
}

function pickTypeFields(values: ItemFormValues): ItemChangesInput {
  if (isStockedType(values.type)) return { cost: values.cost ?? 0 };
  if (values.type !== 'service') return { components: values.components };
  return { serviceCategory: values.serviceCategory, durationMin: values.durationMin };
}

function pickItemFields(values: ItemFormValues): Omit<ItemInput, 'type'> {
  const { name, price, sku, barcode, category, unit } = values;
  return { ...pickTypeFields(values), name, price, sku, barcode, category, unit };
}

export function toItemInput(values: ItemFormValues): ItemInput {
  const input = { ...pickItemFields(values), type: values.type };
  if (!isStockedType(values.type)) return input;

  return {
    ...input,
    openingStock: values.branches.flatMap(({ branchId, openingQty }) =>
      openingQty ? [{ branchId, qty: openingQty }] : [],
    ),
    minimumStock: values.branches.flatMap(({ branchId, minQty }) =>
      minQty ? [{ branchId, minQty }] : [],
    ),
  };
}

/** Returns only what the user changed, so that a colleague's edit of another field is kept. */
export function toItemChanges(values: ItemFormValues, initial: ItemFormDraft): ItemChangesInput {
  const initialValues: Record<string, unknown> = initial;
  const changes = Object.entries(pickItemFields(values)).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field]),
  );
  const minimumStock = values.branches
    .filter(({ minQty }, index) => minQty !== initial.branches[index]?.minQty)
    .map(({ branchId, minQty }) => ({ branchId, minQty: minQty ?? 0 }));
  return { ...Object.fromEntries(changes), ...(minimumStock.length > 0 && { minimumStock }) };
}
