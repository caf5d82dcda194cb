import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MedicalAttachment } from '@/api/types';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { Row, Sheet, Text, Touchable } from '@/components/ui';
import { radii } from '@/theme';

import { useRecordWording } from './useRecordWording';

/** Thumbnails that open at full size. */
export function PhotoGallery({
  attachments,
}: {
  attachments: readonly MedicalAttachment[];
}): ReactElement | null {
  const { t } = useTranslation();
  const wording = useRecordWording();
  const [openPhoto, setOpenPhoto] = useState<MedicalAttachment | null>(null);
  if (attachments.length === 0) return null;

  const getLabel = (photo: MedicalAttachment): string => photo.caption || t('clinic.photos.name');

  return (
    <Row wrap>
      {attachments.map((photo) => (
        <Touchable key={photo.id} aria-label={getLabel(photo)} onPress={() => setOpenPhoto(photo)}>
          <PhotoImage photoUrl={photo.photoUrl} label={getLabel(photo)} style={styles.thumbnail} />
        </Touchable>
      ))}
      {openPhoto && (
        <Sheet visible title={getLabel(openPhoto)} onClose={() => setOpenPhoto(null)}>
          <PhotoImage
            photoUrl={openPhoto.photoUrl}
            label={getLabel(openPhoto)}
            contentFit="contain"
            style={styles.photo}
          />
          <Text variant="caption" tone="muted">
            {wording.getEntryByline(openPhoto)}
          </Text>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 84, height: 84, borderRadius: radii.input },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.input },
});
