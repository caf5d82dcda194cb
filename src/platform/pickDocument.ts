import { getDocumentAsync } from 'expo-document-picker';

import { readDocumentBytes } from './readDocumentBytes';
import type { Bytes } from './types';

export interface PickDocumentOptions {
  mimeTypes: string[];
  maxByteCount: number;
}

export type PickDocumentResult =
  | { status: 'picked'; name: string; bytes: Bytes }
  | { status: 'tooLarge'; name: string }
  | { status: 'cancelled' };

export async function pickDocument(options: PickDocumentOptions): Promise<PickDocumentResult> {
  const { assets } = await getDocumentAsync({ type: options.mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset) {
    return { status: 'cancelled' };
  }
  if ((asset.size ?? 0) > options.maxByteCount) {
    return { status: 'tooLarge', name: asset.name };
  }
  return { status: 'picked', name: asset.name, bytes: await readDocumentBytes(asset) };
}
