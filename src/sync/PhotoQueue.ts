import { ApiError } from '@domain/errors';
import { LIMITS } from '@domain/limits';
import { v4 as createUuid } from 'uuid';

import { isConnectionError, type ApiClient } from '@/api/client';
import { createFileRequest } from '@/api/fileUpload';
import { StorageFullError } from '@/platform/StorageFullError';
import type { Bytes } from '@/platform/types';

import { getPhotoQueuePrefix } from './storageKeys';
import type { SyncOptions } from './syncOptions';

const PHOTO_PATH = '/photos/';

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_PATH.length);
}

/** One user's photos that await upload. It is separate from the mutations, so it delays no sale. */
export class PhotoQueue {
  private readonly prefix: string;

  constructor(
    private readonly api: ApiClient,
    private readonly options: Pick<SyncOptions, 'storage' | 'photoStore' | 'userId'>,
    private readonly onChange: (photoIds: readonly string[]) => void,
  ) {
    this.prefix = getPhotoQueuePrefix(options.userId);
  }

  /** Reads the queue from storage, which other tabs share. */
  async load(): Promise<string[]> {
    const keys = await this.options.storage.listKeys(this.prefix);
    const photoIds = keys.map((key) => key.slice(this.prefix.length));
    this.onChange(photoIds);
    return photoIds;
  }

  /** Resolves to the photo's `photoUrl` once it is stored on the device. */
  async add(bytes: Bytes): Promise<string> {
    if (bytes.length > LIMITS.photoBytes) {
      const message = `photo of ${bytes.length} bytes exceeds ${LIMITS.photoBytes}`;
      throw new ApiError(413, 'photo_too_large', message);
    }

    const photoId = createUuid();
    try {
      await this.options.photoStore.save(photoId, bytes);
      await this.options.storage.set(this.prefix + photoId, 'waiting');
    } catch (error) {
      if (error instanceof StorageFullError) throw new ApiError(507, 'storage_full', error.message);
      throw error;
    }
    await this.load();
    return PHOTO_PATH + photoId;
  }

  /** Rejects if a photo is left. One that the server refuses stays, and does not block the rest. */
  async uploadAll(): Promise<void> {
    const errors: unknown[] = [];
    for (const photoId of await this.load()) {
      try {
        await this.uploadPhoto(photoId);
      } catch (error) {
        if (isConnectionError(error)) throw error;
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  private async uploadPhoto(id: string): Promise<void> {
    const { storage, photoStore } = this.options;
    const bytes = await photoStore.read(id);
    // Without bytes, another tab has uploaded it.
    if (bytes) {
      await this.api.PUT('/photos/{id}', { params: { path: { id } }, ...createFileRequest(bytes) });
    }
    await photoStore.remove(id);
    await storage.remove(this.prefix + id);
    await this.load();
  }
}
