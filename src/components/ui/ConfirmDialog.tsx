import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import type { OverlayState } from './OverlayContext';
import { Stack } from './Stack';
import { Text } from './Text';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  settle,
}: NonNullable<OverlayState['confirmation']>): ReactElement {
  const { t } = useTranslation();
  const cancel = (): void => settle(false);

  return (
    <DialogLayer label={title} onRequestClose={cancel}>
      <View style={styles.container}>
        <Backdrop onPress={cancel} />
        <Stack gap="lg" style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text variant="section" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </ScrollView>
          {/* Reversed so that Cancel, drawn last, is the first to take keyboard focus. */}
          <Stack gap="sm" style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={cancel}
            />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => settle(true)}
            />
          </Stack>
        </Stack>
      </View>
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: sizes.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  texts: { gap: spacing.sm, paddingBottom: spacing.xs },
  buttons: { flexDirection: 'column-reverse' },
});
