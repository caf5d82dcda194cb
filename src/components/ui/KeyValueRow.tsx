import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { RowInsetContext } from './RowInsetContext';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

interface KeyValueRowProps {
  label: string;
  value: string;
  valueTone?: TextTone;
  emphasis?: 'normal' | 'strong' | 'total';
  /** Leaves room for a chevron, to align the value with pressable rows of the same list. */
  alignWithChevron?: boolean;
  onPress?: () => void;
}

const CHEVRON_SIZE = 16;

export function KeyValueRow({
  label,
  value,
  valueTone,
  emphasis = 'normal',
  alignWithChevron,
  onPress,
}: KeyValueRowProps): ReactElement {
  const inset = use(RowInsetContext);
  const isListRow = inset > 0 || onPress !== undefined;
  const isNormal = emphasis === 'normal';
  const rowStyle = [styles.row, isListRow && styles.listRow, { paddingHorizontal: inset }];

  const content = (
    <>
      <View style={styles.columns}>
        <Text
          variant={emphasis === 'total' ? 'section' : 'body'}
          weight={isNormal ? 'regular' : 'bold'}
          tone={isNormal && !isListRow ? 'muted' : 'default'}
          style={styles.label}
        >
          {label}
        </Text>
        <Text
          variant={emphasis === 'total' ? 'page' : 'body'}
          weight={isNormal ? 'medium' : 'bold'}
          tone={valueTone}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={CHEVRON_SIZE} tone="muted" />}
      {!onPress && alignWithChevron && <View style={{ width: CHEVRON_SIZE }} />}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={rowStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listRow: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  value: { maxWidth: '100%' },
});
