import type { TextField as VisitTextField } from '@domain/clinic/examination';
import { LIMITS } from '@domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

import type { VisitEditor } from './useVisitEditor';

const TALL_FIELD_STYLE = { minHeight: 160 };

interface DraftTextFieldProps {
  editor: VisitEditor;
  field: VisitTextField;
}

export function DraftTextField({ editor, field }: DraftTextFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      multiline
      label={t(`clinic.prompts.${field}.label`)}
      placeholder={t(`clinic.prompts.${field}.placeholder`)}
      maxLength={LIMITS.noteLength}
      value={editor.getText(field)}
      onChange={(text) => editor.setText(field, text)}
      style={field !== 'treatment' && TALL_FIELD_STYLE}
    />
  );
}
