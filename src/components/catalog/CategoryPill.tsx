import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { SelectPill } from '@/components/ui';

import { listCategories } from './listCategories';

interface CategoryPillProps {
  items: readonly Item[];
  /** Empty for every category. */
  value: string;
  onChange: (category: string) => void;
}

export function CategoryPill({ items, value, onChange }: CategoryPillProps): ReactElement | null {
  const { t } = useTranslation();
  const categories = useMemo(() => listCategories(items), [items]);
  if (categories.length === 0 && value === '') return null;

  const options = [
    { value: '', label: t('catalog.allCategories') },
    ...categories.map((category) => ({ value: category, label: category })),
  ];
  return (
    <SelectPill
      icon="pricetag-outline"
      label={t('catalog.fields.category')}
      active={value !== ''}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
