import { createStore, del, get, set } from 'idb-keyval';

import { runStorageWrite } from './StorageFullError';
import type { Bytes, PhotoStore } from './types';

const store = createStore('pawtally-photos', 'photos');
const objectUrlsByPhotoId = new Map<string, string>();

export const photoStore: PhotoStore = {
  save: (photoId, bytes) => runStorageWrite(photoId, () => set(photoId, bytes, store)),

  read: async (photoId) => (await get<Bytes>(photoId, store)) ?? null,

  async getUri(photoId) {
    const bytes = await photoStore.read(photoId);
    if (!bytes) {
      return null;
    }
    const objectUrl =
      objectUrlsByPhotoId.get(photoId) ??
      URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
    objectUrlsByPhotoId.set(photoId, objectUrl);
    return objectUrl;
  },

  async remove(photoId) {
    await del(photoId, store);
    const objectUrl = objectUrlsByPhotoId.get(photoId);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrlsByPhotoId.delete(photoId);
    }
  },
};
