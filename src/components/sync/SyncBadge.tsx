import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Touchable } from '@/components/ui';
import { sizes } from '@/theme';

import { useSyncSummary } from './useSyncSummary';

export function SyncBadge(): ReactElement {
  const navigation = useNavigation();
  const { label, tone, icon } = useSyncSummary();

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Badge label={label} tone={tone} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
