import type { NoteKind } from '@domain/enums';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';

import { AddPhotoButton } from './AddPhotoButton';
import { NoteSheet } from './NoteSheet';

interface EntryButtonsProps {
  petId: string;
  visitId: string | null;
  noteKind: NoteKind;
}

export function EntryButtons({ noteKind, ...subject }: EntryButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  return (
    <Row>
      <Button
        flex
        size="small"
        variant="secondary"
        icon="create-outline"
        label={t(`clinic.notes.kinds.${noteKind}`)}
        aria-label={t(`clinic.notes.add.${noteKind}`)}
        onPress={() => setIsNoteOpen(true)}
      />
      <AddPhotoButton {...subject} />
      {isNoteOpen && (
        <NoteSheet {...subject} kind={noteKind} onClose={() => setIsNoteOpen(false)} />
      )}
    </Row>
  );
}
