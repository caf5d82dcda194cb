import type { NoteKind } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionHeader, Stack } from '@/components/ui';
import { useRecordsBy } from '@/sync/hooks';

import { EntryButtons } from './EntryButtons';
import { NoteText } from './NoteText';
import { PhotoGallery } from './PhotoGallery';
import { mergeRows, type VisitContent } from './timeline';

interface VisitEntriesProps {
  visit: { id: string; petId: string };
  noteKind: NoteKind;
  /** The server's entries, for a visit whose own have left the local copy. */
  stored?: Pick<VisitContent, 'notes' | 'attachments'>;
}

/** A visit's notes, newest first, and its photos, with the buttons that add to them. */
export function VisitEntries({ visit, noteKind, stored }: VisitEntriesProps): ReactElement {
  const { t } = useTranslation();
  const localNotes = useRecordsBy('visitNote', 'visitId', visit.id);
  const localAttachments = useRecordsBy('attachment', 'visitId', visit.id);
  const notes = mergeRows(stored?.notes ?? localNotes).reverse();

  return (
    <Stack>
      <SectionHeader title={t('clinic.notes.section')} />
      <EntryButtons petId={visit.petId} visitId={visit.id} noteKind={noteKind} />
      <PhotoGallery attachments={mergeRows(stored?.attachments ?? localAttachments)} />
      {notes.length > 0 && (
        <ListCard>
          {notes.map((note) => (
            <Stack key={note.id} padding="lg">
              <NoteText note={note} />
            </Stack>
          ))}
        </ListCard>
      )}
    </Stack>
  );
}
