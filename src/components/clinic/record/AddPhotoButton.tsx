import { clinicMutations } from '@domain/mutations/clinicMutations';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { PhotoPickerSheet } from '@/components/photos/PhotoPickerSheet';
import { Button, FormTextField, Sheet, useZodForm } from '@/components/ui';
import type { Photo } from '@/platform/pickPhoto';
import { useSyncActions } from '@/sync/hooks';
import { colors, radii } from '@/theme';

const captionSchema = clinicMutations['attachment.add'].payload.pick({ caption: true });
const PREVIEW_STYLE = { height: 200, borderRadius: radii.input, backgroundColor: colors.tintLight };

interface PhotoSubject {
  petId: string;
  visitId: string | null;
}

interface CaptionSheetProps extends PhotoSubject {
  photo: Photo;
  onClose: () => void;
}

function CaptionSheet({ photo, onClose, ...subject }: CaptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { enqueueMutation, enqueuePhoto } = useSyncActions();
  const { control, handleSubmit } = useZodForm(captionSchema, { caption: '' });

  const save = handleSubmit(async ({ caption }) => {
    const photoUrl = await enqueuePhoto(photo.bytes);
    await enqueueMutation('attachment.add', { ...subject, id: createUuid(), photoUrl, caption });
    onClose();
  });

  return (
    <Sheet
      visible
      hasUnsavedChanges
      title={t('clinic.photos.add')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Image
        source={photo.uri}
        accessibilityLabel={t('clinic.photos.name')}
        contentFit="contain"
        style={PREVIEW_STYLE}
      />
      <FormTextField
        control={control}
        name="caption"
        label={t('clinic.photos.caption')}
        placeholder={t('common.optional')}
      />
    </Sheet>
  );
}

export function AddPhotoButton(subject: PhotoSubject): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [photo, setPhoto] = useState<Photo | null>(null);

  return (
    <>
      <Button
        flex
        size="small"
        variant="secondary"
        icon="camera-outline"
        label={t('clinic.photos.name')}
        aria-label={t('clinic.photos.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <PhotoPickerSheet
        visible={isPickerOpen}
        onPick={setPhoto}
        onClose={() => setIsPickerOpen(false)}
      />
      {photo && <CaptionSheet {...subject} photo={photo} onClose={() => setPhoto(null)} />}
    </>
  );
}
