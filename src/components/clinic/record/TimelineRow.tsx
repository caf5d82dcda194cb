import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Row, Stack, Text } from '@/components/ui';
import { colors, spacing } from '@/theme';

import { NoteText } from './NoteText';
import { PhotoGallery } from './PhotoGallery';
import { PrescriptionText } from './PrescriptionText';
import type { TimelineEntry } from './timeline';
import { TimelineVisitCard } from './TimelineVisitCard';
import { useRecordWording } from './useRecordWording';

const MARKERS = {
  visit: { icon: 'medkit-outline', tone: 'clinic' },
  note: { icon: 'create-outline', tone: 'brand' },
  photo: { icon: 'image-outline', tone: 'brand' },
  prescription: { icon: 'bandage-outline', tone: 'clinic' },
} as const;

function EntryCard({ entry }: { entry: TimelineEntry }): ReactElement {
  const wording = useRecordWording();
  if (entry.type === 'visit') return <TimelineVisitCard content={entry.content} />;

  return (
    <Card gap="sm" padding="md">
      {entry.type === 'note' && <NoteText note={entry.note} />}
      {entry.type === 'prescription' && <PrescriptionText prescription={entry.prescription} />}
      {entry.type === 'photo' && (
        <>
          <Text variant="caption" tone="muted">
            {wording.getEntryByline(entry.attachment)}
          </Text>
          <PhotoGallery attachments={[entry.attachment]} />
          {entry.attachment.caption !== '' && <Text>{entry.attachment.caption}</Text>}
        </>
      )}
    </Card>
  );
}

export function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  return (
    <Row align="stretch">
      <Stack gap="xs" align="center" style={styles.rail}>
        <IconTile round size={28} {...MARKERS[entry.type]} />
        <View style={styles.line} />
      </Stack>
      <Stack flex>
        <EntryCard entry={entry} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin carries the line across the gap to the next row.
  rail: { paddingTop: spacing.xs, marginBottom: -spacing.md },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
});
