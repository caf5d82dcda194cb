import { v5 as uuidV5 } from 'uuid';

// Stored ids depend on this value, so it never changes.
const ID_NAMESPACE = '5b0c6f0e-7d5a-4c43-9a55-3f1f2b8e6a41';

/** Returns the same id on every device, for a record that two devices could both create. */
export function deriveId(...parts: string[]): string {
  return uuidV5(parts.join(':'), ID_NAMESPACE);
}

export function getStockId(branchId: string, itemId: string): string {
  return `${branchId}:${itemId}`;
}
