import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, IconButton, Sheet, Text } from '@/components/ui';
import {
  BarcodeScannerView,
  isBarcodeScannerAvailable,
  requestCameraPermission,
} from '@/platform/BarcodeScannerView';
import { playSelectionHaptic } from '@/platform/haptics';
import { radii } from '@/theme';

interface ScanButtonProps {
  onScan: (barcode: string) => void;
  variant?: 'plain' | 'outline';
}

/** Opens the camera for one barcode. Renders nothing where the platform cannot scan. */
export function ScanButton({ onScan, variant = 'plain' }: ScanButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [state, setState] = useState<'closed' | 'scanning' | 'denied' | 'failed'>('closed');
  if (!isBarcodeScannerAvailable) return null;

  async function openScanner(): Promise<void> {
    setState((await requestCameraPermission()) ? 'scanning' : 'denied');
  }

  function handleScan(barcode: string): void {
    playSelectionHaptic();
    setState('closed');
    onScan(barcode);
  }

  const title = t('catalog.scanner.title');
  return (
    <>
      <IconButton
        variant={variant}
        tone="brand"
        icon="barcode-outline"
        label={title}
        onPress={openScanner}
      />
      <Sheet visible={state !== 'closed'} title={title} onClose={() => setState('closed')}>
        {state === 'scanning' ? (
          <>
            <BarcodeScannerView
              style={styles.camera}
              onScan={handleScan}
              onCameraError={() => setState('failed')}
            />
            <Text tone="muted" align="center">
              {t('catalog.scanner.hint')}
            </Text>
          </>
        ) : (
          <EmptyState
            icon="camera-outline"
            title={t(state === 'denied' ? 'catalog.scanner.denied' : 'catalog.scanner.failed')}
            message={t('catalog.scanner.typeInstead')}
            action={{ label: t('common.retry'), variant: 'secondary', onPress: openScanner }}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  camera: { height: 280, borderRadius: radii.card, overflow: 'hidden' },
});
