import type { ReactElement, ReactNode } from 'react';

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

// The height of a Badge, so that values align across tiles with and without one.
const LABEL_ROW_HEIGHT = 22;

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
      <Row wrap gap="xs" justify="space-between" style={{ minHeight: LABEL_ROW_HEIGHT }}>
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
