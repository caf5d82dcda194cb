import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Text flex variant="card" role="heading" aria-level={2}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone="brand">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full touch target without making the header taller.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
