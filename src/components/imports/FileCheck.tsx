import { ApiError } from '@domain/errors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/client';
import {
  useImportPreview,
  type ImportFile,
  type ImportOptions,
  type ImportResult,
} from '@/api/imports';
import { EmptyState, ErrorState, SkeletonCard, SkeletonList } from '@/components/ui';
import { useErrorMessage } from '@/i18n';

import { ColumnsStep } from './ColumnsStep';
import { ImportStep } from './ImportStep';
import { QuestionStep } from './QuestionStep';
import { ReviewStep } from './ReviewStep';

interface FileCheckProps {
  file: ImportFile;
  branchId: string;
  onImported: (result: ImportResult) => void;
  onCancel: () => void;
}

function isFileRefusal(error: unknown): boolean {
  return error instanceof ApiError && [413, 422].includes(error.status);
}

/** Previews a file, asks about whatever is unclear in it, and ends with the review. */
export function FileCheck({ file, branchId, onImported, onCancel }: FileCheckProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [options, setOptions] = useState<ImportOptions>({ branch: branchId });
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { data: preview, error, isPlaceholderData, refetch } = useImportPreview(file, options);
  const stepProps = { fileName: file.name, onBack: onCancel };

  function changeOptions(changes: Partial<ImportOptions>): void {
    setIsEditingColumns(false);
    setOptions({ ...options, ...changes });
  }

  if (error) {
    const windowsAction = {
      label: t('imports.check.readAsWindows'),
      onPress: () => changeOptions({ encoding: 'windows-1252' }),
    };
    return (
      <ImportStep step="check" heading={t('imports.check.heading')} {...stepProps}>
        {isFileRefusal(error) ? (
          <EmptyState
            icon="document-outline"
            tone="error"
            title={t('imports.check.refused')}
            message={getErrorMessage(error)}
            action={{ label: t('imports.file.pickAnother'), onPress: onCancel }}
            secondaryAction={hasErrorCode(error, 'not_utf8') ? windowsAction : undefined}
          />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </ImportStep>
    );
  }
  if (!preview || (isPlaceholderData && preview.question)) {
    return (
      <ImportStep step="check" heading={t('imports.check.heading')} {...stepProps}>
        <SkeletonCard bodyHeight={56} />
        <SkeletonList rowCount={5} />
      </ImportStep>
    );
  }

  const { question } = preview;
  if (isEditingColumns || question?.parameter === 'columns') {
    return (
      <ColumnsStep
        fileName={file.name}
        preview={preview}
        onSubmit={(columns) => changeOptions({ columns })}
        onBack={isEditingColumns ? () => setIsEditingColumns(false) : onCancel}
      />
    );
  }
  if (question) {
    const { parameter } = question;
    return (
      <QuestionStep
        {...stepProps}
        parameter={parameter}
        question={question}
        onAnswer={(value) => changeOptions({ [parameter]: value })}
      />
    );
  }
  return (
    <ReviewStep
      file={file}
      options={options}
      preview={preview}
      isOutdated={isPlaceholderData}
      onOptionsChange={changeOptions}
      onEditColumns={() => setIsEditingColumns(true)}
      onImported={onImported}
      onBack={onCancel}
    />
  );
}
