import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
};
// The camera reports a barcode on every frame. It counts again after this long out of view.
const REPEAT_DELAY_MS = 1_500;

/** Without BarcodeDetector, expo-camera would load a decoder from a CDN. */
export const isBarcodeScannerAvailable = Platform.OS !== 'web' || 'BarcodeDetector' in globalThis;

export async function requestCameraPermission(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}

interface BarcodeScannerViewProps {
  onScan: (barcode: string) => void;
  onCameraError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function BarcodeScannerView({
  onScan,
  onCameraError,
  style,
}: BarcodeScannerViewProps): ReactElement {
  const lastSeenTimes = useRef(new Map<string, number>());
  // In browsers CameraView keeps the callback of its first render.
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  }, [onScan]);

  function handleBarcode({ data }: { data: string }): void {
    const now = Date.now();
    const lastSeenTime = lastSeenTimes.current.get(data) ?? 0;
    lastSeenTimes.current.set(data, now);
    if (now - lastSeenTime > REPEAT_DELAY_MS) {
      latestOnScan.current(data);
    }
  }

  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      onMountError={onCameraError}
    />
  );
}
