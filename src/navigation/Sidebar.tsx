import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, DarkSurfaceContext, Icon, Row, Text, Touchable } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { colors, radii, sizes, spacing } from '@/theme';

import type { DestinationName } from './destinations';
import { useRoutePlan } from './RoutePlanContext';

interface SidebarProps {
  activeName: string | undefined;
  onSelect: (name: DestinationName) => void;
}

export function Sidebar({ activeName, onSelect }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { staff, branch } = useSession();
  const entries = useRoutePlan().destinations.filter(
    ({ group }) => group !== null && group !== 'personal',
  );

  return (
    <DarkSurfaceContext value>
      <View
        role="navigation"
        aria-label={t('navigation.mainMenu')}
        style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.brand}>
          <Icon name="paw" size={26} color={colors.accent} />
          <Text variant="section">{t('common.appName')}</Text>
        </Row>
        <ScrollView contentContainerStyle={styles.entries}>
          {entries.map(({ name, icon }) => {
            const isActive = name === activeName;
            const color = isActive ? colors.textInverse : colors.sidebarText;
            return (
              <Touchable
                key={name}
                role="link"
                current={isActive}
                onPress={() => onSelect(name)}
                style={[styles.entry, isActive && styles.activeEntry]}
              >
                <Icon name={icon} color={color} />
                <Text flex weight={isActive ? 'medium' : 'regular'} style={{ color }}>
                  {t(`navigation.destinations.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
        <Touchable
          role="link"
          aria-label={`${t('navigation.destinations.More')}: ${staff.name}, ${branch.name}`}
          current={activeName === 'More'}
          onPress={() => onSelect('More')}
          style={styles.profile}
        >
          <Avatar name={staff.name} size={36} />
          <View style={styles.profileTexts}>
            <Text variant="label" numberOfLines={1}>
              {staff.name}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {branch.name}
            </Text>
          </View>
          <Icon name="ellipsis-horizontal" size={18} tone="muted" />
        </Touchable>
      </View>
    </DarkSurfaceContext>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar, backgroundColor: colors.sidebar },
  brand: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xl },
  entries: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  entry: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  activeEntry: { backgroundColor: colors.primary },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.sidebarDivider,
  },
  profileTexts: { flex: 1 },
});
