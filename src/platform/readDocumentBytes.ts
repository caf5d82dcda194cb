import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Bytes } from './types';

export function readDocumentBytes(asset: DocumentPickerAsset): Promise<Bytes> {
  return new File(asset.uri).bytes();
}
