import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scanner/ScanButton';
import { SearchField } from '@/components/ui';

interface ItemSearchFieldProps {
  value: string;
  onChange: (query: string) => void;
  /** Receives a barcode from the camera, or the text that a hardware scanner ended with Enter. */
  onCode?: (code: string) => void;
  keepFocusOnSubmit?: boolean;
}

export function ItemSearchField({
  value,
  onChange,
  onCode,
  keepFocusOnSubmit,
}: ItemSearchFieldProps): ReactElement {
  const { t } = useTranslation();

  function handleScan(barcode: string): void {
    onChange(barcode);
    onCode?.(barcode);
  }

  return (
    <SearchField
      placeholder={t('catalog.search')}
      value={value}
      onChange={onChange}
      onSubmit={onCode}
      keepFocusOnSubmit={keepFocusOnSubmit}
      action={<ScanButton onScan={handleScan} />}
    />
  );
}
