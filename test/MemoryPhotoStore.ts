import type { Bytes, PhotoStore } from '@/platform/types';

export class MemoryPhotoStore implements PhotoStore {
  readonly photos = new Map<string, Bytes>();

  async save(photoId: string, bytes: Bytes): Promise<void> {
    this.photos.set(photoId, bytes);
  }

  async read(photoId: string): Promise<Bytes | null> {
    return this.photos.get(photoId) ?? null;
  }

  async getUri(photoId: string): Promise<string | null> {
    return this.photos.has(photoId) ? `memory://${photoId}` : null;
  }

  async remove(photoId: string): Promise<void> {
    this.photos.delete(photoId);
  }
}
