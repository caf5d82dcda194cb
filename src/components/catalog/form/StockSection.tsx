import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Card, FormDecimalField, Grid, SectionHeader, Text } from '@/components/ui';
import { useTable } from '@/sync/hooks';

import type { ItemForm } from './itemFormModel';

export function MinimumStockSection({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const branchTable = useTable('branch');
  const [branches, unit] = useWatch({ control: form.control, name: ['branches', 'unit'] });

  return (
    <>
      <SectionHeader title={t('catalog.fields.minimumStock')} caption={t('common.optional')} />
      <Grid columns={Math.min(branches.length, 2)}>
        {branches.map(({ branchId }, index) => {
          const branchName = branchTable.get(branchId)?.name ?? '';
          return (
            <FormDecimalField
              key={branchId}
              control={form.control}
              name={`branches.${index}.minQty`}
              label={branchName}
              aria-label={`${t('catalog.fields.minimumStock')}: ${branchName}`}
              suffix={unit}
            />
          );
        })}
      </Grid>
      <Text variant="caption" tone="muted">
        {t('catalog.form.minimumHint')}
      </Text>
    </>
  );
}

export function OpeningStockSection({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const branchTable = useTable('branch');
  const { control } = form;
  const [branches, unit, cost] = useWatch({ control, name: ['branches', 'unit', 'cost'] });
  const hasUncostedStock = !cost && branches.some((branch) => branch.openingQty);

  return (
    <>
      <SectionHeader title={t('catalog.sections.stock')} caption={t('common.optional')} />
      {branches.map(({ branchId }, index) => {
        const branchName = branchTable.get(branchId)?.name;
        return (
          <Card key={branchId} gap="sm" aria-label={branchName}>
            <Text weight="medium">{branchName}</Text>
            <Grid>
              <FormDecimalField
                control={control}
                name={`branches.${index}.openingQty`}
                label={t('catalog.fields.openingStock')}
                suffix={unit}
              />
              <FormDecimalField
                control={control}
                name={`branches.${index}.minQty`}
                label={t('catalog.fields.minimumStock')}
                suffix={unit}
              />
            </Grid>
          </Card>
        );
      })}
      <Text variant="caption" tone="muted">
        {t('catalog.form.minimumHint')}
      </Text>
      {hasUncostedStock && <Banner tone="warning" message={t('catalog.form.uncostedStock')} />}
    </>
  );
}
