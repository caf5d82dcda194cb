import type { Department, LineType } from '@domain/enums';
import type { ReactElement } from 'react';

import { IconTile, type IconName } from '@/components/ui';

export const ITEM_TYPE_ICONS: Record<LineType, IconName> = {
  product: 'cube-outline',
  service: 'sparkles-outline',
  package: 'gift-outline',
  drug: 'bandage-outline',
  compound: 'flask-outline',
  room: 'bed-outline',
};

const SERVICE_ICONS: Partial<Record<Department, IconName>> = {
  clinic: 'medkit-outline',
  grooming: 'cut-outline',
  hotel: 'bed-outline',
};

/** Matched against a product's category, in English and Indonesian. */
const CATEGORY_ICONS: { pattern: RegExp; icon: IconName }[] = [
  { pattern: /treat|snack|camilan/i, icon: 'paw-outline' },
  { pattern: /food|makanan|pakan/i, icon: 'fish-outline' },
  { pattern: /toy|mainan/i, icon: 'tennisball-outline' },
  { pattern: /health|vitamin|suplemen|supplement|kesehatan/i, icon: 'heart-outline' },
  { pattern: /groom|shampoo|sampo|care|perawatan/i, icon: 'water-outline' },
  { pattern: /accessor|aksesori/i, icon: 'ribbon-outline' },
];

interface IconSubject {
  type: LineType;
  department: Department;
  category?: string;
}

function getItemIconName({ type, department, category = '' }: IconSubject): IconName {
  if (type === 'service') return SERVICE_ICONS[department] ?? ITEM_TYPE_ICONS.service;
  if (type !== 'product') return ITEM_TYPE_ICONS[type];
  const match = CATEGORY_ICONS.find(({ pattern }) => pattern.test(category));
  return match?.icon ?? ITEM_TYPE_ICONS.product;
}

export function ItemIcon({ item, size }: { item: IconSubject; size?: number }): ReactElement {
  return <IconTile icon={getItemIconName(item)} tone={item.department} size={size} />;
}
