import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/i18n/joinDetails';
import { sizes } from '@/theme';

import { NoteText } from './NoteText';
import { PhotoGallery } from './PhotoGallery';
import { PrescriptionText } from './PrescriptionText';
import type { VisitContent } from './timeline';
import { useRecordWording } from './useRecordWording';
import { VisitStatusBadge } from './VisitStatusBadge';

export function TimelineVisitCard({ content }: { content: VisitContent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useRecordWording();
  const { visit, treatments, prescriptions, notes, attachments } = content;

  const vitals = wording.listVitals(visit.vitals);
  // A stay has a progress note for each day; those are read in the visit itself.
  const shownNotes = notes.filter((note) => note.kind !== 'progress');
  const progressNoteCount = notes.length - shownNotes.length;
  const summary = joinDetails([
    ...new Set(treatments.map((treatment) => treatment.name)),
    progressNoteCount > 0 && t('clinic.notes.progressCount', { count: progressNoteCount }),
  ]);

  return (
    <Card gap="sm" padding="md">
      <Touchable onPress={() => navigation.navigate('Visit', { visitId: visit.id })}>
        <Row style={{ minHeight: sizes.touchTarget }}>
          <Stack flex gap="none">
            <Text variant="card" numberOfLines={2}>
              {wording.getVisitTitle(visit)}
            </Text>
            <Text variant="caption" tone="muted">
              {wording.getVisitByline(visit)}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Row>
      </Touchable>
      <Row wrap gap="xs">
        {visit.status !== 'finished' && <VisitStatusBadge visit={visit} />}
        {vitals.map(({ label, value }) => (
          <Badge key={label} tone="neutral" label={value} />
        ))}
      </Row>
      {summary !== '' && (
        <Text variant="label" weight="regular">
          {summary}
        </Text>
      )}
      {prescriptions.map((prescription) => (
        <PrescriptionText key={prescription.id} prescription={prescription} />
      ))}
      <PhotoGallery attachments={attachments} />
      {shownNotes.map((note) => (
        <Stack key={note.id} gap="sm">
          <Divider />
          <NoteText note={note} />
        </Stack>
      ))}
    </Card>
  );
}
