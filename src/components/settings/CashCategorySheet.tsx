import { CATEGORY_CLASSES } from '@domain/cash/cashEntries';
import { cashCategoryInput } from '@domain/cash/cashInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCashCategory, useUpdateCashCategory } from '@/api/settings';
import type { CashCategory } from '@/api/types';
import {
  Button,
  ErrorBanner,
  FormSelectField,
  FormTextField,
  Sheet,
  useZodForm,
} from '@/components/ui';

interface CashCategorySheetProps {
  /** Omitted for a new category. */
  category?: CashCategory;
  onClose: () => void;
}

export function CashCategorySheet({ category, onClose }: CashCategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const createCategory = useCreateCashCategory();
  const updateCategory = useUpdateCashCategory();
  const { control, handleSubmit, formState } = useZodForm(
    cashCategoryInput,
    category ? cashCategoryInput.parse(category) : { name: '', cashClass: 'operating_expense' },
  );
  const closeOnSuccess = { onSuccess: onClose };

  const save = handleSubmit((values) => {
    if (category) updateCategory.mutate({ id: category.id, name: values.name }, closeOnSuccess);
    else createCategory.mutate(values, closeOnSuccess);
  });

  return (
    <Sheet
      visible
      title={category?.name ?? t('settings.categories.add')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <ErrorBanner error={createCategory.error ?? updateCategory.error} />
          <Button
            label={t('common.save')}
            loading={createCategory.isPending || updateCategory.isPending}
            onPress={save}
          />
        </>
      }
    >
      <FormTextField control={control} name="name" label={t('common.name')} />
      <FormSelectField
        control={control}
        name="cashClass"
        disabled={Boolean(category)}
        label={t('settings.categories.kind')}
        hint={t('settings.categories.kindHint')}
        options={CATEGORY_CLASSES.map((value) => ({
          value,
          label: t(`common.cashClasses.${value}`),
        }))}
      />
      {category && (
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t(category.archived ? 'common.restore' : 'common.archive')}
          onPress={() =>
            updateCategory.mutate({ id: category.id, archived: !category.archived }, closeOnSuccess)
          }
        />
      )}
    </Sheet>
  );
}
