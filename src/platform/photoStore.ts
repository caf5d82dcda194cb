import { File, Paths } from 'expo-file-system';

import { runStorageWrite } from './StorageFullError';
import type { PhotoStore } from './types';

// The system may clear the cache directory, so photos wait for their upload in documents.
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

export const photoStore: PhotoStore = {
  save: (photoId, bytes) =>
    runStorageWrite(photoId, () => {
      const file = getPhotoFile(photoId);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    }),

  async read(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.bytes() : null;
  },

  async getUri(photoId) {
    const file = getPhotoFile(photoId);
    return file.exists ? file.uri : null;
  },

  async remove(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },
};
