import type { DocumentPickerAsset } from 'expo-document-picker';

import type { Bytes } from './types';

export async function readDocumentBytes(asset: DocumentPickerAsset): Promise<Bytes> {
  return new Uint8Array(await new Response(asset.file).arrayBuffer());
}
