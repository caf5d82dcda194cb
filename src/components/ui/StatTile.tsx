import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tones, useIsCompactLayout, type Tone } from '@/theme';

import { Card } from './Card';
import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text, type TextTone } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  valueTone?: TextTone;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  badge?: ReactNode;
  onPress?: () => void;
}

export function StatTile({
  label,
  value,
  valueTone,
  caption,
  icon,
  tone = 'brand',
  badge,
  onPress,
}: StatTileProps): ReactElement {
  const padding = useIsCompactLayout() ? 'md' : 'lg';

  return (
    <Card
      grow
      gap="xs"
      padding={padding}
      onPress={onPress}
      aria-label={onPress ? undefined : label}
    >
      <Row
        wrap
        gap="xs"
        justify="space-between"
        style={[styles.labelRow, badge ? styles.labelRowWithBadge : null]}
      >
        <Row style={{ flexShrink: 1 }}>
          {icon && <Icon name={icon} size={16} color={tones[tone].solid} />}
          <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
            {label}
          </Text>
        </Row>
        {badge}
      </Row>
      <FittedText variant="section" tone={valueTone}>
        {value}
      </FittedText>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of a Badge, so that values align across tiles with and without one.
  labelRow: { minHeight: 22 },
  // Takes the spare height, so that values align when only the next tile's badge wraps.
  labelRowWithBadge: { flexGrow: 1, alignContent: 'flex-start' },
});
