import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, FormTextField, Row, Stack } from '@/components/ui';
import { normalizeSearchText } from '@/search/searchIndex';
import { useRecordsBy } from '@/sync/hooks';

import { listCategories } from '../listCategories';
import type { ItemForm } from './itemFormModel';

const MAX_SUGGESTIONS = 6;

/** Free text that suggests the categories in use, so that one is not spelled in two ways. */
export function CategoryField({ form }: { form: ItemForm }): ReactElement {
  const { t } = useTranslation();
  const [type, category] = useWatch({ control: form.control, name: ['type', 'category'] });
  const items = useRecordsBy('item', 'type', type);
  const categories = useMemo(() => listCategories(items), [items]);
  const searchText = normalizeSearchText(category.trim());
  const suggestions = categories
    .filter((name) => name !== category && normalizeSearchText(name).includes(searchText))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <Stack gap="xs">
      <FormTextField control={form.control} name="category" label={t('catalog.fields.category')} />
      {suggestions.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {suggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => form.setValue('category', name, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
