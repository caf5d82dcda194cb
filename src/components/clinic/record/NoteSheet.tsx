import type { NoteKind } from '@domain/enums';
import { clinicMutations } from '@domain/mutations/clinicMutations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button, FormTextField, Sheet, useZodForm } from '@/components/ui';
import { useRecord, useSyncActions } from '@/sync/hooks';

import { useBranchToday } from '../branchTime';

const noteSchema = clinicMutations['note.add'].payload.pick({ text: true });

interface NoteSheetProps {
  kind: NoteKind;
  petId: string;
  visitId: string | null;
  onClose: () => void;
}

export function NoteSheet({ onClose, ...note }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { enqueueMutation } = useSyncActions();
  const date = useBranchToday(useRecord('visit', note.visitId)?.branchId);
  const { control, handleSubmit, formState } = useZodForm(noteSchema, { text: '' });

  const save = handleSubmit(async ({ text }) => {
    await enqueueMutation('note.add', { ...note, id: createUuid(), date, text });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t(`clinic.notes.add.${note.kind}`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={t(`clinic.notes.kinds.${note.kind}`)}
        hint={t('clinic.notes.hint')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
