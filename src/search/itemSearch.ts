import type { Item } from '@/api/types';

export function getItemSearchFields(item: Item): string[] {
  return [item.name, item.sku, item.barcode, item.category];
}

/** Matches a whole barcode, or else a whole SKU. */
export function findItemByCode(items: readonly Item[], scannedText: string): Item | undefined {
  const code = scannedText.trim();
  if (code === '') return undefined;
  return items.find((item) => item.barcode === code) ?? items.find((item) => item.sku === code);
}
