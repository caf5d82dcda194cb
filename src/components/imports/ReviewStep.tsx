import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useRunImport,
  type ImportFile,
  type ImportOptions,
  type ImportResult,
} from '@/api/imports';
import { OnlineSubmitButton } from '@/components/sync/OnlineSubmitButton';
import { Banner, Button, Card, SelectField, SwitchField } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync/hooks';

import { ImportCounts } from './ImportCounts';
import { ImportStep } from './ImportStep';
import { PreviewRows, ProblemRows } from './PreviewLists';

const VENDOR_NAMES = { loyverse: 'Loyverse', square: 'Square', shopify: 'Shopify' };

interface ReviewStepProps {
  file: ImportFile;
  options: ImportOptions;
  preview: ImportResult;
  /** The preview is of earlier options. */
  isOutdated: boolean;
  onOptionsChange: (changes: Partial<ImportOptions>) => void;
  onEditColumns: () => void;
  onImported: (result: ImportResult) => void;
  onBack: () => void;
}

function countWrites(preview: ImportResult): number {
  const groups = preview.kind === 'items' ? [preview.counts] : [preview.counts, preview.petCounts];
  return groups.reduce((sum, { create = 0, update = 0 }) => sum + create + update, 0);
}

export function ReviewStep({
  file,
  options,
  preview,
  isOutdated,
  onOptionsChange,
  onEditColumns,
  onImported,
  onBack,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { quantity } = useFormat();
  const { mutateAsync, isPending } = useRunImport(file);
  const branchName = useRecord('branch', options.branch)?.name;
  const { invalidRowCount } = preview;
  const items = preview.kind === 'items' ? preview : null;
  const hasWrites = countWrites(preview) > 0;
  const ignoredHeaders = preview.columns
    .filter(({ field, samples }) => !field && samples.length > 0)
    .map(({ header }) => header);

  async function runImport(): Promise<void> {
    const skipInvalidRows = invalidRowCount > 0 ? 'true' : 'false';
    onImported(await mutateAsync({ ...options, skipInvalidRows }));
  }

  const footer = hasWrites ? (
    <OnlineSubmitButton
      label={invalidRowCount > 0 ? t('imports.review.importValid') : t('imports.review.import')}
      loading={isOutdated}
      onPress={runImport}
    />
  ) : (
    <Button label={t('imports.file.pickAnother')} variant="secondary" onPress={onBack} />
  );
  return (
    <ImportStep
      step="review"
      heading={t('imports.review.heading')}
      fileName={file.name}
      footer={footer}
      onBack={isPending ? () => undefined : onBack}
    >
      {items?.vendor && (
        <Banner
          tone="success"
          message={t('imports.review.vendor', {
            vendor: VENDOR_NAMES[items.vendor],
            branch: branchName,
          })}
        />
      )}
      {!hasWrites && invalidRowCount === 0 && <Banner message={t('imports.review.nothingToDo')} />}
      <ImportCounts result={preview} />
      {items && items.locations.length > 1 && (
        <SelectField
          label={t('imports.review.location')}
          options={items.locations.map((value) => ({ value, label: value }))}
          value={items.location}
          onChange={(location) => onOptionsChange({ location })}
        />
      )}
      {items && items.stockChangeCount > 0 && (
        <Card>
          <SwitchField
            label={t('imports.review.replaceStock')}
            hint={t('imports.review.replaceStockHint', {
              count: items.stockChangeCount,
              total: quantity(items.stockChangeCount),
              branch: branchName,
            })}
            value={options.keepStock !== 'true'}
            onChange={(isOn) => onOptionsChange({ keepStock: isOn ? 'false' : 'true' })}
          />
        </Card>
      )}
      {invalidRowCount > 0 && (
        <Banner
          tone="warning"
          title={t('imports.review.invalidRows', {
            count: invalidRowCount,
            total: quantity(invalidRowCount),
          })}
          message={t('imports.review.invalidRowsHint')}
        />
      )}
      <ProblemRows preview={preview} />
      {preview.columns.length > 0 && (
        <Banner
          icon="grid-outline"
          message={
            ignoredHeaders.length > 0
              ? t('imports.review.ignoredColumns', { headers: ignoredHeaders.join(', ') })
              : t('imports.review.allColumns')
          }
          action={{ label: t('imports.review.editColumns'), onPress: onEditColumns }}
        />
      )}
      <PreviewRows preview={preview} />
    </ImportStep>
  );
}
