import { Image, type ImageContentFit } from 'expo-image';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoSource } from './usePhotoSource';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface PhotoLayerProps {
  photoUrl: string;
  /** For screen readers. */
  label: string;
  contentFit?: ImageContentFit;
}

/** Fills its parent once the photo has loaded. Memoised: in a browser, each render refetches it. */
export const PhotoLayer = memo(function PhotoLayer({
  photoUrl,
  label,
  contentFit = 'cover',
}: PhotoLayerProps): ReactElement | null {
  const source = usePhotoSource(photoUrl);
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  // A record can arrive before the device that took its photo has uploaded it.
  useEffect(() => {
    if (!hasFailed) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      setRetryCount(retryCount + 1);
      setHasFailed(false);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [hasFailed, retryCount]);

  if (!source || hasFailed) return null;
  return (
    <Image
      key={source.uri}
      source={source}
      accessibilityLabel={label}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
      onError={() => setHasFailed(true)}
    />
  );
});
