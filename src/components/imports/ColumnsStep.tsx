import { IMPORT_FIELDS, REQUIRED_FIELDS } from '@domain/imports/importFields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '@/api/imports';
import { Banner, Button, Card, SelectField, Text } from '@/components/ui';

import { ImportStep } from './ImportStep';
import { useFieldLabel } from './useFieldLabel';

interface ColumnsStepProps {
  fileName: string;
  preview: ImportResult;
  /** Receives the `columns` query parameter. */
  onSubmit: (columns: string) => void;
  onBack: () => void;
}

export function ColumnsStep({
  fileName,
  preview,
  onSubmit,
  onBack,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const { kind, columns } = preview;
  const getFieldLabel = useFieldLabel(kind);
  const [fields, setFields] = useState(columns.map((column) => column.field));
  const missingFields = REQUIRED_FIELDS[kind].filter((field) => !fields.includes(field));
  const options = IMPORT_FIELDS[kind].map((value) => ({ value, label: getFieldLabel(value) }));

  /** A field comes from one column, so choosing it clears its previous column. */
  function assignField(columnIndex: number, field: string | null): void {
    const otherFields = fields.map((current) => (current === field ? null : current));
    setFields(otherFields.map((current, index) => (index === columnIndex ? field : current)));
  }

  function submit(): void {
    onSubmit(fields.flatMap((field, index) => (field ? `${field}:${index}` : [])).join(','));
  }

  const footer = (
    <>
      {missingFields.length > 0 && (
        <Banner
          tone="warning"
          message={t('imports.columns.missing', {
            fields: missingFields.map(getFieldLabel).join(', '),
          })}
        />
      )}
      <Button label={t('common.continue')} disabled={missingFields.length > 0} onPress={submit} />
    </>
  );
  return (
    <ImportStep
      step="check"
      heading={t('imports.columns.heading')}
      fileName={fileName}
      footer={footer}
      onBack={onBack}
    >
      <Text tone="muted">{t('imports.columns.explanation')}</Text>
      <Card gap="lg">
        {columns.map(({ header, samples }, index) => (
          <SelectField<string>
            key={index}
            label={header || t('imports.columns.unnamed', { number: index + 1 })}
            hint={samples.join(' · ')}
            placeholder={t('imports.columns.ignored')}
            options={options}
            value={fields[index]}
            onChange={(field) => assignField(index, field)}
            onClear={() => assignField(index, null)}
          />
        ))}
      </Card>
    </ImportStep>
  );
}
