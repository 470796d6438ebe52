import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { useDueFollowUpCount } from '@/src/hooks/use-pipeline';
import { createStyles, useTheme } from '@/src/theme/use-theme';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', feature: 'sparks', icon: 'flash' },
  { route: 'brands', feature: 'brands', icon: 'storefront' },
  { route: 'pitch', feature: 'pitch', icon: 'paper-plane' },
  { route: 'pipeline', feature: 'pipeline', icon: 'layers' },
  { route: 'profile', feature: 'profile', icon: 'person-circle' },
] as const;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dueCount = useDueFollowUpCount();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ route, feature, icon }) => {
        const title = t(`${feature}.title`);
        const hasBadge = route === 'pipeline' && dueCount > 0;
        return (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title,
              tabBarButtonTestID: `tab-${feature}`,
              tabBarBadge: hasBadge ? dueCount : undefined,
              tabBarAccessibilityLabel: hasBadge
                ? t('pipeline.tabWithDue', { count: dueCount })
                : title,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'primary' : 'textMuted'}
                />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  badge: {
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    fontSize: 11,
    fontWeight: '700',
  },
}));
