import { isStockedType } from '@domain/catalog/itemRules';
import { SERVICE_CATEGORIES } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scanner/ScanButton';
import {
  FormChipField,
  FormDecimalField,
  FormTextField,
  Grid,
  Row,
  SectionHeader,
  Stack,
} from '@/components/ui';
import { isBarcodeScannerAvailable } from '@/platform/BarcodeScannerView';

import { CategoryField } from './CategoryField';
import type { ItemForm } from './itemFormModel';

// The height of a field's label, which aligns the scan button with the input beside it.
const LABEL_OFFSET = 25;

export function ServiceSection({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const options = SERVICE_CATEGORIES.map((value) => ({
    value,
    label: t(`common.serviceCategories.${value}`),
  }));

  return (
    <>
      <FormChipField
        control={form.control}
        name="serviceCategory"
        label={t('catalog.fields.kind')}
        options={options}
      />
      <FormDecimalField
        control={form.control}
        name="durationMin"
        label={t('catalog.fields.duration')}
        hint={t('catalog.form.durationHint')}
        suffix={t('catalog.form.minutesSuffix')}
        maxDecimals={0}
      />
    </>
  );
}

export function DetailsSection({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const type = form.getValues('type');
  const hasUnit = isStockedType(type) || type === 'compound';

  return (
    <>
      <SectionHeader title={t('catalog.sections.details')} caption={t('common.optional')} />
      <CategoryField form={form} />
      <Grid columns={hasUnit ? 2 : 1}>
        <FormTextField control={control} name="sku" kind="code" label={t('catalog.fields.sku')} />
        {hasUnit && (
          <FormTextField
            control={control}
            name="unit"
            autoCapitalize="none"
            label={t('catalog.fields.unit')}
            placeholder={t(
              type === 'product' ? 'catalog.form.unitExample' : 'catalog.form.doseExample',
            )}
          />
        )}
      </Grid>
      {isStockedType(type) && (
        <Row align="flex-start" gap={isBarcodeScannerAvailable ? 'sm' : 'none'}>
          <Stack flex>
            <FormTextField
              control={control}
              name="barcode"
              kind="code"
              label={t('catalog.fields.barcode')}
            />
          </Stack>
          <Stack style={{ paddingTop: LABEL_OFFSET }}>
            <ScanButton
              variant="outline"
              onScan={(barcode) => form.setValue('barcode', barcode, { shouldDirty: true })}
            />
          </Stack>
        </Row>
      )}
    </>
  );
}
