import { isStockedType } from '@domain/catalog/itemRules';
import { ApiError } from '@domain/errors';
import type { ItemType } from '@domain/enums';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateItem, useUpdateItem } from '@/api/items';
import { usePostRevaluation } from '@/api/stock';
import type { Item } from '@/api/types';
import { useItemLevels } from '@/components/stock/useItemLevels';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import {
  FormTextField,
  Screen,
  Stack,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/components/ui';
import { useErrorMessage } from '@/i18n';

import { ComponentsSection } from './ComponentsSection';
import { DetailsSection, ServiceSection } from './DetailsSection';
import {
  buildItemDraft,
  itemFormSchema,
  toItemChanges,
  toItemInput,
  type ItemFormValues,
} from './itemFormModel';
import { PricingSection } from './PricingSection';
import { listRevaluableLevels, RevaluationOffer } from './RevaluationOffer';
import { MinimumStockSection, OpeningStockSection } from './StockSection';

interface ItemEditorProps {
  type: ItemType;
  /** Omitted for a new item. */
  item?: Item;
}

export function ItemEditor({ type, item }: ItemEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const createItem = useCreateItem();
  const updateItem = useUpdateItem();
  const postRevaluation = usePostRevaluation();
  const levels = useItemLevels(item?.id ?? '');
  const [initialDraft] = useState(() => buildItemDraft(type, item ?? {}, levels));
  const form = useZodForm(itemFormSchema, initialDraft);
  const { allowLeave } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveChanges(itemId: string, values: ItemFormValues): Promise<void> {
    const changes = toItemChanges(values, initialDraft);
    await updateItem({ ...changes, id: itemId });

    const unitCost = changes.cost;
    if (!values.revaluesStock || unitCost === undefined) return;
    for (const { branchId } of listRevaluableLevels(levels, unitCost)) {
      await postRevaluation({ branchId, lines: [{ itemId, unitCost }] });
    }
  }

  const save = form.handleSubmit(async (values) => {
    try {
      if (item) await saveChanges(item.id, values);
      else await createItem(toItemInput(values));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'sku_taken')) throw error;
      form.setError('sku', { message: getErrorMessage(error) }, { shouldFocus: true });
      return;
    }
    toast.show(t('catalog.form.saved', { name: values.name }));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(item ? `catalog.types.${type}.edit` : `catalog.types.${type}.new`)}
      width="form"
      gap="xxl"
      footer={<OnlineSubmitButton label={t('common.save')} onPress={save} />}
    >
      <Stack>
        <FormTextField control={form.control} name="name" label={t('common.name')} />
        {type === 'service' && <ServiceSection form={form} />}
        {(type === 'package' || type === 'compound') && (
          <ComponentsSection form={form} type={type} />
        )}
        <PricingSection form={form} />
        <RevaluationOffer form={form} initialCost={initialDraft.cost} levels={levels} />
      </Stack>
      <Stack>
        <DetailsSection form={form} />
      </Stack>
      {isStockedType(type) && (
        <Stack>
          {item ? <MinimumStockSection form={form} /> : <OpeningStockSection form={form} />}
        </Stack>
      )}
    </Screen>
  );
}
