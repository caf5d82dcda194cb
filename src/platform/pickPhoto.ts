import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Bytes } from './types';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library' | 'files';

export interface Photo {
  /** JPEG data. */
  bytes: Bytes;
  /** A temporary URI for a preview. */
  uri: string;
}

export type PickPhotoResult =
  ({ status: 'picked' } & Photo) | { status: 'cancelled' | 'permissionDenied' | 'unreadable' };

// The system's photo and file pickers run outside the app and need no permission.
const PICKERS = {
  camera: () => launchCameraAsync({ mediaTypes: 'images' }),
  library: () => launchImageLibraryAsync({ mediaTypes: 'images' }),
  files: () => getDocumentAsync({ type: 'image/*', base64: false }),
};

export async function pickPhoto(source: PhotoSource): Promise<PickPhotoResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'permissionDenied' };
  }

  try {
    const { assets } = await PICKERS[source]();
    const asset = assets?.[0];
    return asset
      ? { status: 'picked', ...(await resizePhoto(asset.uri)) }
      : { status: 'cancelled' };
  } catch {
    // The picker and the decoder both reject a file that is not an image.
    return { status: 'unreadable' };
  }
}

async function resizePhoto(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }

  const image = await context.renderAsync();
  const { uri, base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return { uri, bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)) };
}
