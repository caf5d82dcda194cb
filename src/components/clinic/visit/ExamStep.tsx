import { BODY_SYSTEMS } from '@domain/clinic/examination';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard } from '@/components/ui';

import { BodySystemRow } from './BodySystemRow';
import type { VisitEditor } from './useVisitEditor';

export function ExamStep({ editor }: { editor: VisitEditor }): ReactElement {
  const { t } = useTranslation();
  const unexaminedSystems = BODY_SYSTEMS.filter((system) => editor.getText(system) === null);
  const hasFinding = BODY_SYSTEMS.some((system) => editor.getText(system));

  return (
    <>
      <Button
        variant="secondary"
        icon="checkmark-done"
        label={hasFinding ? t('clinic.exam.restNormal') : t('clinic.exam.allNormal')}
        disabled={unexaminedSystems.length === 0}
        onPress={() => unexaminedSystems.forEach((system) => editor.setText(system, ''))}
      />
      <ListCard>
        {BODY_SYSTEMS.map((system) => (
          <BodySystemRow
            key={system}
            system={system}
            finding={editor.getText(system)}
            onChange={(finding) => editor.setText(system, finding)}
          />
        ))}
      </ListCard>
    </>
  );
}
