import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.container}>
      <IconTile round icon={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.texts}>
        <Text variant="section" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xxxl, paddingHorizontal: spacing.md },
  texts: { width: '100%', maxWidth: 340 },
  actions: { maxWidth: '100%' },
});
