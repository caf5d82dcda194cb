import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { colors, sizes, useIsWideLayout } from '@/theme';

import { useRoutePlan } from './RoutePlanContext';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { tabBarDestinations } = useRoutePlan();
  const isWide = useIsWideLayout();
  if (isWide) {
    return null;
  }

  const focusedName = state.routes[state.index]?.name;
  const activeName = tabBarDestinations.find(({ name }) => name === focusedName)?.name ?? 'More';

  return (
    <View
      role="tablist"
      aria-label={t('navigation.mainMenu')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabBarDestinations.map(({ name, icon, activeIcon }) => {
        const isActive = name === activeName;
        const tone = isActive ? 'brand' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} tone={tone} />
            <Text
              variant="badge"
              weight="medium"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(`navigation.destinations.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { lineHeight: 16 },
});
