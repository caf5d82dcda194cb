import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, OptionSheet, Row, Text, Touchable } from '@/components/ui';
import type { BreakdownDefinition } from '@/reports/definition';
import { isFigureName, type FigureName } from '@/reports/figures';
import { getLabelSortField, type RowSort } from '@/reports/rowSort';
import { sizes, spacing } from '@/theme';

interface SortBarProps {
  breakdown: BreakdownDefinition;
  figures: readonly FigureName[];
  sort: RowSort;
  onChange: (sort: RowSort) => void;
}

export function SortBar({ breakdown, figures, sort, onChange }: SortBarProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const labelField = getLabelSortField(breakdown);
  const labelKind = breakdown.timeField ? 'time' : 'name';
  const options = [
    ...figures.map((figure) => ({ value: figure, label: t(`reports.figures.${figure}`) })),
    ...(labelField ? [{ value: labelField, label: t(`reports.sort.${labelKind}.label`) }] : []),
  ];
  const fieldLabel = options.find((option) => option.value === sort.field)?.label ?? '';
  const sortKind = isFigureName(sort.field) ? 'figure' : labelKind;
  const isAscending = sort.direction === 'asc';

  return (
    <Row justify="space-between" style={styles.bar}>
      <Touchable
        aria-label={`${t('reports.sort.title')}: ${fieldLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" tone="brand" style={styles.text}>
          {fieldLabel}
        </Text>
        <Icon name="chevron-down" size={14} tone="brand" />
      </Touchable>
      <Touchable
        onPress={() => onChange({ ...sort, direction: isAscending ? 'desc' : 'asc' })}
        style={styles.button}
      >
        <Text variant="caption" tone="muted" style={styles.text}>
          {t(`reports.sort.${sortKind}.${sort.direction}`)}
        </Text>
        <Icon name="swap-vertical" size={14} tone="muted" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t('reports.sort.title')}
        options={options}
        selectedValues={[sort.field]}
        onSelect={(field) => onChange({ field, direction: field === 'label' ? 'asc' : 'desc' })}
        onClose={() => setIsOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
