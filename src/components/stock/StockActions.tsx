import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Text, Touchable } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { spacing } from '@/theme';

const ACTIONS = [
  { route: 'ReceiveStock', icon: 'download-outline', labelKey: 'receive' },
  { route: 'CountStock', icon: 'clipboard-outline', labelKey: 'count' },
  { route: 'TransferStock', icon: 'swap-horizontal-outline', labelKey: 'transfer' },
  { route: 'WriteOffStock', icon: 'trash-outline', labelKey: 'writeOff' },
  { route: 'RevalueStock', icon: 'calculator-outline', labelKey: 'revalue' },
] as const;

export function StockActions(params: { branchId: string; itemId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOtherBranch = useSession().branches.length > 1;
  const actions = ACTIONS.filter(({ route }) => hasOtherBranch || route !== 'TransferStock');

  return (
    <Card padding="xs" grow={!params.itemId} style={styles.card}>
      <Row wrap gap="none" align="flex-start">
        {actions.map(({ route, icon, labelKey }) => (
          <Touchable
            key={route}
            style={styles.action}
            onPress={() => navigation.navigate(route, params)}
          >
            <IconTile round icon={icon} />
            <Text variant="caption" weight="medium">
              {t(`stock.actions.${labelKey}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  action: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
