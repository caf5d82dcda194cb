export type Bytes = Uint8Array<ArrayBuffer>;

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  /** Values are in the order of `keys`. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  /** Rejects with a StorageFullError when there is no space. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  /** Keys are sorted in ascending order. */
  listKeys(prefix: string): Promise<string[]>;
}

export interface TokenStore {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  remove(): Promise<void>;
}

export interface PhotoStore {
  /** Rejects with a StorageFullError when there is no space. */
  save(photoId: string, bytes: Bytes): Promise<void>;
  read(photoId: string): Promise<Bytes | null>;
  /** A URI for an Image. It is not stable across launches, so do not store it. */
  getUri(photoId: string): Promise<string | null>;
  remove(photoId: string): Promise<void>;
}

export interface FileWriter {
  write(chunk: Bytes): void;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  share(): Promise<void>;
  discard(): void;
}

export interface HtmlDocument {
  html: string;
  /** Defaults to A4 with a 16 mm margin. The document sets the same values in its `@page` rule. */
  pageSize?: { widthMm: number; heightMm: number; marginMm: number };
}

export interface PosLock {
  takeOver(): void;
  release(): void;
}

export type Unsubscribe = () => void;
