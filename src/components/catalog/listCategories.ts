import type { Item } from '@/api/types';

export function listCategories(items: readonly Item[]): string[] {
  const categories = new Set(items.map((item) => item.category));
  categories.delete('');
  return [...categories].sort();
}
