import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VisitNote } from '@/api/types';
import { Badge, Row, Stack, Text } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import { useIsPending } from '@/sync/hooks';

import { useRecordWording } from './useRecordWording';

const NOTE_TONES = { note: 'brand', progress: 'clinic', correction: 'warning' } as const;

export function NoteText({ note }: { note: VisitNote }): ReactElement {
  const { t } = useTranslation();
  const wording = useRecordWording();
  const isPending = useIsPending(note.id);

  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Badge label={wording.getNoteTitle(note)} tone={NOTE_TONES[note.kind]} />
        <Text variant="caption" tone="muted">
          {joinDetails([wording.getEntryByline(note), isPending && t('common.savedHere')])}
        </Text>
      </Row>
      <Text>{note.text}</Text>
    </Stack>
  );
}
