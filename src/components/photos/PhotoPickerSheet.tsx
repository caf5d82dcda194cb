import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListRow, Sheet, Stack, type IconName } from '@/components/ui';
import { pickPhoto, type Photo, type PhotoSource } from '@/platform/pickPhoto';

const SOURCE_ICONS: Record<PhotoSource, IconName> = {
  camera: 'camera-outline',
  library: 'images-outline',
  files: 'folder-open-outline',
};

interface PhotoPickerSheetProps {
  visible: boolean;
  title?: string;
  onPick: (photo: Photo) => void;
  /** Adds a button that removes the current photo. */
  onRemove?: () => void;
  onClose: () => void;
}

function OpenPhotoPicker({
  title,
  onPick,
  onRemove,
  onClose,
}: PhotoPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<'permissionDenied' | 'unreadable' | null>(null);
  const sources: PhotoSource[] =
    failure === 'permissionDenied' ? ['library', 'files'] : ['camera', 'library'];

  // The sheet stays open meanwhile: iOS cannot present the picker while a modal is closing.
  async function pickFrom(source: PhotoSource): Promise<void> {
    setIsPicking(true);
    const result = await pickPhoto(source).finally(() => setIsPicking(false));
    if (result.status === 'picked') {
      onClose();
      onPick({ bytes: result.bytes, uri: result.uri });
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  }

  function removePhoto(): void {
    onClose();
    onRemove?.();
  }

  return (
    <Sheet visible title={title ?? t('customers.photo.add')} onClose={onClose}>
      {failure === 'permissionDenied' && (
        <Banner
          tone="warning"
          title={t('customers.photo.deniedTitle')}
          message={t('customers.photo.deniedMessage')}
        />
      )}
      {failure === 'unreadable' && (
        <Banner tone="error" message={t('customers.photo.unreadable')} />
      )}
      <Stack gap="none">
        {sources.map((source) => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`customers.photo.${source}`)}
            disabled={isPicking}
            onPress={() => void pickFrom(source)}
          />
        ))}
      </Stack>
      {failure && (
        <Button variant="secondary" label={t('customers.photo.skip')} onPress={onClose} />
      )}
      {onRemove && (
        <Button variant="dangerGhost" label={t('customers.photo.remove')} onPress={removePhoto} />
      )}
    </Sheet>
  );
}

export function PhotoPickerSheet(props: PhotoPickerSheetProps): ReactElement | null {
  return props.visible ? <OpenPhotoPicker {...props} /> : null;
}
