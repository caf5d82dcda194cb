import type { BodySystem } from '@domain/clinic/examination';
import { LIMITS } from '@domain/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row, Stack, Text, TextField } from '@/components/ui';
import { spacing } from '@/theme';

interface BodySystemRowProps {
  system: BodySystem;
  /** Empty for normal, and null for not examined. */
  finding: string | null;
  onChange: (finding: string | null) => void;
}

export function BodySystemRow({ system, finding, onChange }: BodySystemRowProps): ReactElement {
  const { t } = useTranslation();
  const [isFieldOpen, setIsFieldOpen] = useState(false);
  const name = t(`clinic.fields.${system}`);
  const isNormal = finding === '';
  const hasFinding = Boolean(finding) || (isFieldOpen && !isNormal);

  function openField(): void {
    setIsFieldOpen(!hasFinding);
    if (isNormal) onChange(null);
  }

  function toggleNormal(): void {
    setIsFieldOpen(false);
    onChange(isNormal ? null : '');
  }

  function changeFinding(text: string): void {
    setIsFieldOpen(true);
    // A cleared finding must not turn into "normal".
    onChange(text.trim() === '' ? null : text);
  }

  return (
    <Stack role="group" aria-label={name} gap="none" style={{ paddingHorizontal: spacing.md }}>
      <Row gap="xs" style={{ paddingVertical: spacing.xs }}>
        <Text flex variant="label">
          {name}
        </Text>
        <Chip
          label={t('clinic.exam.normal')}
          selected={isNormal}
          disabled={Boolean(finding)}
          onPress={toggleNormal}
        />
        <Chip label={t('clinic.exam.finding')} selected={hasFinding} onPress={openField} />
      </Row>
      {hasFinding && (
        <Stack style={{ paddingBottom: spacing.md }}>
          <TextField
            multiline
            autoFocus={isFieldOpen && !finding}
            label={t('clinic.exam.findingLabel', { system: name })}
            maxLength={LIMITS.noteLength}
            value={finding}
            onChange={changeFinding}
            style={{ minHeight: 72 }}
          />
        </Stack>
      )}
    </Stack>
  );
}
