import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { ScanButton } from '@/components/scanner/ScanButton';
import { SearchField, useToast } from '@/components/ui';
import { playErrorHaptic } from '@/platform/haptics';
import { subscribeToKeyboardScans } from '@/platform/keyboardScanner';
import { findItemByCode } from '@/search/itemSearch';

interface SellSearchFieldProps {
  items: readonly Item[];
  /** The items that match `query`. */
  matches: readonly Item[];
  query: string;
  onQueryChange: (query: string) => void;
  onItemFound: (item: Item) => void;
}

/** Finds an item by typing, by the camera, or by a scanner that acts as a keyboard. */
export function SellSearchField({
  items,
  matches,
  query,
  onQueryChange,
  onItemFound,
}: SellSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();

  const handleScan = useCallback(
    (code: string) => {
      const item = findItemByCode(items, code);
      if (item) {
        onItemFound(item);
      } else {
        playErrorHaptic();
        toast.show(t('pos.unknownCode', { code }));
      }
    },
    [items, onItemFound, t, toast],
  );
  useFocusEffect(useCallback(() => subscribeToKeyboardScans(handleScan), [handleScan]));

  function handleSubmit(text: string): void {
    // A scanner can submit before `query` has rendered its last keys.
    const isScan = text !== query || matches.length === 0 || findItemByCode(items, text);
    const [firstMatch] = matches;
    if (text.trim() === '' || (!isScan && matches.length > 1)) return;

    if (isScan) handleScan(text);
    else if (firstMatch) onItemFound(firstMatch);
    // Text that is left in the field would be prefixed to the next scan.
    onQueryChange('');
  }

  return (
    <SearchField
      keepFocusOnSubmit
      placeholder={t('pos.search')}
      value={query}
      onChange={onQueryChange}
      onSubmit={handleSubmit}
      action={<ScanButton onScan={handleScan} />}
    />
  );
}
