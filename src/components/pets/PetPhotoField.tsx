import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pet } from '@/api/types';
import { PhotoPickerSheet } from '@/components/photos/PhotoPickerSheet';
import { Avatar, Button, Stack } from '@/components/ui';
import type { Photo } from '@/platform/pickPhoto';

import { PetAvatar } from './PetAvatar';

const PHOTO_SIZE = 96;

interface PetPhotoFieldProps {
  pet: Pick<Pet, 'name' | 'species' | 'photoUrl'>;
  /** Picked but not yet saved. */
  newPhoto: Photo | null;
  /** Null removes the photo. */
  onChange: (photo: Photo | null) => void;
}

export function PetPhotoField({ pet, newPhoto, onChange }: PetPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasPhoto = newPhoto !== null || pet.photoUrl !== null;
  const label = hasPhoto ? t('customers.photo.change') : t('customers.photo.add');

  return (
    <Stack align="center" gap="none">
      {newPhoto ? (
        <Avatar name={pet.name} icon="paw" source={{ uri: newPhoto.uri }} size={PHOTO_SIZE} />
      ) : (
        <PetAvatar pet={pet} size={PHOTO_SIZE} />
      )}
      <Button
        size="small"
        variant="ghost"
        icon="camera-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <PhotoPickerSheet
        visible={isOpen}
        title={label}
        onPick={onChange}
        onRemove={hasPhoto ? () => onChange(null) : undefined}
        onClose={() => setIsOpen(false)}
      />
    </Stack>
  );
}
