import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostCount } from '@/api/stock';
import { CategoryPill } from '@/components/catalog/CategoryPill';
import { EmptyCatalog } from '@/components/catalog/EmptyCatalog';
import { ItemSearchField } from '@/components/catalog/ItemSearchField';
import { isValidEntry, toCountLines } from '@/components/stock/count/countDraft';
import { CountReviewSheet } from '@/components/stock/count/CountReviewSheet';
import { CountRow } from '@/components/stock/count/CountRow';
import { useCountDraft } from '@/components/stock/count/useCountDraft';
import { useDocumentContext } from '@/components/stock/documents/useDocumentContext';
import type { ItemLevel } from '@/components/stock/stockLevels';
import { useBranchLevels } from '@/components/stock/useBranchLevels';
import {
  Button,
  Chip,
  IconButton,
  NoMatchState,
  Row,
  Screen,
  SkeletonList,
  Text,
  useConfirm,
  useToast,
  VirtualList,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useSyncActions } from '@/sync/hooks';

export function CountStockScreen({ navigation, route }: ScreenProps<'CountStock'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { getNow } = useSyncActions();
  const postCount = usePostCount();
  const { branch, initialItems } = useDocumentContext(route.params);
  const { draft, saveDraft } = useCountDraft(branch.id);
  const [query, setQuery] = useState(initialItems[0]?.name ?? '');
  const [category, setCategory] = useState('');
  // Fixed when the filter is switched on, so that a row stays while its number is retyped.
  const [shownIds, setShownIds] = useState<Set<string> | null>(null);
  const [isReviewing, setIsReviewing] = useState(false);

  const { levels, matches } = useBranchLevels(branch.id, query);
  const items = useMemo(() => levels.map((level) => level.item), [levels]);
  const rows = matches.filter(
    ({ item }) =>
      (category === '' || item.category === category) && (shownIds?.has(item.id) ?? true),
  );
  const entries = Object.values(draft ?? {});

  function setCountedQty(level: ItemLevel, countedQty: number | null, isMalformed: boolean): void {
    const itemId = level.item.id;
    const countedAt = getNow().toISOString();
    const nextDraft = {
      ...draft,
      [itemId]: { itemId, countedQty, expectedQty: level.qty, countedAt },
    };
    if (countedQty === null && !isMalformed) delete nextDraft[itemId];
    saveDraft(nextDraft);
  }

  function showOnly(itemIds: string[] | null): void {
    setQuery('');
    setCategory('');
    setShownIds(itemIds && new Set(itemIds));
  }

  function review(): void {
    const invalidEntries = entries.filter((entry) => !isValidEntry(entry));
    if (invalidEntries.length > 0) showOnly(invalidEntries.map((entry) => entry.itemId));
    else setIsReviewing(true);
  }

  async function post(): Promise<void> {
    await postCount({ branchId: branch.id, lines: toCountLines(entries) });
    saveDraft({});
    setIsReviewing(false);
    toast.show(t('stock.count.done'));
    navigation.goBack();
  }

  async function discard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('stock.count.discardTitle'),
      message: t('stock.count.discardMessage', { count: entries.length }),
      confirmLabel: t('common.unsaved.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    saveDraft({});
    showOnly(null);
  }

  const filterRow = (
    <Row wrap style={{ rowGap: 0 }}>
      <CategoryPill items={items} value={category} onChange={setCategory} />
      <Chip
        label={t('stock.count.counted')}
        selected={shownIds !== null}
        onPress={() => showOnly(shownIds ? null : entries.map((entry) => entry.itemId))}
      />
    </Row>
  );
  const footer = (
    <>
      <Text variant="caption" tone="muted" align="center">
        {entries.length > 0
          ? t('stock.count.progress', { countedCount: entries.length, count: levels.length })
          : t('stock.count.hint')}
      </Text>
      <Button label={t('stock.count.review')} disabled={entries.length === 0} onPress={review} />
    </>
  );

  return (
    <Screen
      title={t('stock.count.title')}
      subtitle={branch.name}
      width="form"
      scroll={false}
      actions={
        entries.length > 0 && (
          <IconButton icon="trash-outline" label={t('stock.count.discard')} onPress={discard} />
        )
      }
      toolbar={<ItemSearchField value={query} onChange={setQuery} />}
      footer={footer}
    >
      {draft ? (
        <VirtualList
          items={rows}
          getKey={(level) => level.item.id}
          renderItem={(level) => (
            <CountRow
              level={level}
              entry={draft[level.item.id]}
              onChange={(countedQty, isMalformed) => setCountedQty(level, countedQty, isMalformed)}
            />
          )}
          header={levels.length > 0 ? filterRow : null}
          empty={
            levels.length > 0 ? (
              <NoMatchState query={query} onClear={() => showOnly(null)} />
            ) : (
              <EmptyCatalog type="product" />
            )
          }
        />
      ) : (
        <SkeletonList />
      )}
      {isReviewing && (
        <CountReviewSheet
          branchId={branch.id}
          entries={entries}
          onPost={post}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
}
