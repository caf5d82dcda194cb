import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GradientCard, Icon, IconTile, Row, Stack, Text } from '@/components/ui';
import { brandGradient, spacing } from '@/theme';

const DEPARTMENTS = [
  { department: 'shop', icon: 'cart-outline' },
  { department: 'clinic', icon: 'medkit-outline' },
  { department: 'grooming', icon: 'cut-outline' },
  { department: 'hotel', icon: 'bed-outline' },
] as const;

function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon name="paw" size={28} tone="inverse" />
      <Text variant="display" tone="inverse">
        {t('common.appName')}
      </Text>
    </Row>
  );
}

/** Above the form on a phone. */
export function BrandCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientCard gap="md">
      <Stack gap="none">
        <Wordmark />
        <Text>{t('account.brand.tagline')}</Text>
      </Stack>
      <Row gap="sm">
        {DEPARTMENTS.map(({ department, icon }) => (
          <IconTile key={department} icon={icon} tone={department} size={36} />
        ))}
      </Row>
    </GradientCard>
  );
}

/** Beside the form in the wide layout. */
export function BrandPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinearGradient colors={brandGradient} end={{ x: 1, y: 1 }} style={styles.panel}>
      <Wordmark />
      <Stack gap="xxl" style={styles.summary}>
        <Text variant="display" tone="inverse" style={styles.tagline}>
          {t('account.brand.tagline')}
        </Text>
        {DEPARTMENTS.map(({ department, icon }) => (
          <Row key={department} gap="lg">
            <IconTile icon={icon} tone={department} size={48} />
            <Stack flex gap="none">
              <Text variant="card" tone="inverse">
                {t(`common.departments.${department}`)}
              </Text>
              <Text tone="inverse">{t(`account.brand.${department}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      <Row gap="sm">
        <Icon name="cloud-offline-outline" tone="inverse" />
        <Text flex variant="label" tone="inverse">
          {t('account.brand.offline')}
        </Text>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { width: '44%', justifyContent: 'space-between', padding: 2 * spacing.xxl },
  tagline: { maxWidth: 320 },
  summary: { maxWidth: 440 },
});
