import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, useIsCompactLayout, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { RowInsetContext } from './RowInsetContext';
import { Text, type TextTone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> {
  title: string;
  titleTone?: TextTone;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueTone?: TextTone;
  valueCaption?: string;
  /** Non-interactive content after the value, such as a Badge. */
  trailing?: ReactNode;
  /** A control of its own, rendered outside the row's press target. */
  action?: ReactNode;
  /** Content below the row, such as a ProgressBar. */
  children?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  icon,
  tone,
  leading,
  value,
  valueTone,
  valueCaption,
  trailing,
  action,
  children,
  onPress,
  chevron = onPress !== undefined && !action,
  selected,
  ...touchableProps
}: ListRowProps): ReactElement {
  const inset = use(RowInsetContext);
  // In a compact row the title needs the width that the chevron would take beside a value.
  const isCompact = useIsCompactLayout();
  const showsChevron = chevron && !(isCompact && value);
  const bodyStyle = [
    styles.body,
    { paddingLeft: inset, paddingRight: action ? spacing.sm : inset },
  ];

  const content = (
    <>
      <Row gap={isCompact ? 'sm' : 'md'}>
        {icon ? <IconTile icon={icon} tone={tone} size={isCompact ? 32 : 40} round /> : leading}
        <View style={styles.columns}>
          <View style={styles.titles}>
            <Text weight="medium" tone={titleTone} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="muted" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={styles.values}>
            {value ? (
              <Text weight="medium" tone={valueTone}>
                {value}
              </Text>
            ) : null}
            {valueCaption ? (
              <Text variant="caption" tone="muted">
                {valueCaption}
              </Text>
            ) : null}
            {trailing}
          </View>
        </View>
        {showsChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      {children}
    </>
  );

  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          current={selected}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {action ? <Row style={{ paddingRight: inset / 2 }}>{action}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.tintLight },
  body: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // A value that leaves the title less than its flexBasis moves to the next line, unbroken.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  values: { alignItems: 'flex-end', maxWidth: '100%' },
});
