import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { sortRows, type SortDirection, type SortValue } from './sortRows';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DataColumn<Row> {
  key: string;
  title: string;
  renderCell: (row: Row) => string | ReactElement;
  /** Makes the column sortable. */
  getSortValue?: (row: Row) => SortValue;
  /** Makes the column sortable under `remoteSort`. */
  sortable?: boolean;
  /** Aligns right and sorts descending first. */
  numeric?: boolean;
  flex?: number;
  minWidth?: number;
  /** The column's cell in the totals row. */
  total?: string;
}

export interface TableSort {
  key: string;
  direction: SortDirection;
}

interface DataTableProps<Row> {
  label: string;
  columns: readonly DataColumn<Row>[];
  rows: readonly Row[];
  getKey: (row: Row) => string;
  initialSort?: TableSort;
  /** For rows that the server sorts and pages: they are drawn as given, in this order. */
  remoteSort?: { value: TableSort; onChange: (sort: TableSort) => void };
  onRowPress?: (row: Row) => void;
}

const PAGE_SIZE = 50;
// Holds a signed 12-digit amount.
const DEFAULT_COLUMN_WIDTH = 140;

function getMinWidth<Row>(column: DataColumn<Row>): number {
  return column.minWidth ?? DEFAULT_COLUMN_WIDTH;
}

function getCellStyle<Row>(column: DataColumn<Row>): ViewStyle {
  return {
    flexGrow: column.flex ?? 1,
    width: getMinWidth(column),
    paddingHorizontal: spacing.sm,
    alignItems: column.numeric ? 'flex-end' : 'flex-start',
    justifyContent: 'center',
  };
}

/** For the wide layout. It sorts all rows and draws them a page at a time. */
export function DataTable<Row>({
  label,
  columns,
  rows,
  getKey,
  initialSort,
  remoteSort,
  onRowPress,
}: DataTableProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [localSort, setLocalSort] = useState(initialSort);
  const [pagedCount, setPagedCount] = useState(PAGE_SIZE);
  const sort = remoteSort?.value ?? localSort;
  const setSort = remoteSort?.onChange ?? setLocalSort;
  const visibleCount = remoteSort ? rows.length : pagedCount;

  const getSortValue = columns.find((column) => column.key === sort?.key)?.getSortValue;
  const sortedRows = useMemo(
    () => (sort && getSortValue ? sortRows(rows, getSortValue, sort.direction) : rows),
    [rows, sort, getSortValue],
  );
  const minWidth = columns.reduce<number>((sum, column) => sum + getMinWidth(column), spacing.lg);

  function toggleSort({ key, numeric }: DataColumn<Row>): void {
    const isDescending = sort?.key === key ? sort.direction === 'ascending' : numeric;
    setSort({ key, direction: isDescending ? 'descending' : 'ascending' });
  }

  function renderHeaderCell(column: DataColumn<Row>): ReactElement {
    const direction = sort?.key === column.key ? sort.direction : undefined;
    const title = (
      <Text
        variant="label"
        tone={direction ? 'brand' : 'muted'}
        align={column.numeric ? 'right' : 'left'}
        style={styles.shrink}
      >
        {column.title}
      </Text>
    );
    return (
      <View key={column.key} role="columnheader" aria-sort={direction} style={getCellStyle(column)}>
        {column.getSortValue || column.sortable ? (
          <Touchable onPress={() => toggleSort(column)} style={styles.sortButton}>
            {title}
            {direction && (
              <Icon
                name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
                size={14}
                tone="brand"
              />
            )}
          </Touchable>
        ) : (
          title
        )}
      </View>
    );
  }

  function renderRow(row: Row): ReactElement {
    const cells = columns.map((column) => {
      const content = column.renderCell(row);
      return (
        <View key={column.key} role="cell" style={getCellStyle(column)}>
          {typeof content === 'string' ? <Text numberOfLines={2}>{content}</Text> : content}
        </View>
      );
    });
    const style = [styles.row, styles.bodyRow];
    return onRowPress ? (
      <Touchable key={getKey(row)} role="row" onPress={() => onRowPress(row)} style={style}>
        {cells}
      </Touchable>
    ) : (
      <View key={getKey(row)} role="row" style={style}>
        {cells}
      </View>
    );
  }

  return (
    <Card padding="none" gap="none" style={styles.card}>
      <ScrollView horizontal contentContainerStyle={{ flexGrow: 1, width: minWidth }}>
        <View role="table" aria-label={label} style={styles.table}>
          <View role="row" style={[styles.row, styles.shaded]}>
            {columns.map(renderHeaderCell)}
          </View>
          {sortedRows.slice(0, visibleCount).map(renderRow)}
          {columns.some((column) => column.total !== undefined) && (
            <View role="row" style={[styles.row, styles.bodyRow, styles.shaded]}>
              {columns.map((column) => (
                <View key={column.key} role="cell" style={getCellStyle(column)}>
                  <Text weight="bold">{column.total}</Text>
                </View>
              ))}
            </View>
          )}
        </View>
      </ScrollView>
      {rows.length > visibleCount && (
        <Button
          variant="ghost"
          label={t('common.showMore')}
          onPress={() => setPagedCount(pagedCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  table: { flex: 1 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', paddingHorizontal: spacing.sm },
  bodyRow: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  shaded: { backgroundColor: colors.background },
  shrink: { flexShrink: 1 },
  sortButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
