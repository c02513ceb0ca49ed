import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../components/ui';
import { AccountScreen } from '../screens/AccountScreen';
import { MapScreen } from '../screens/MapScreen';
import { RequestsScreen } from '../screens/RequestsScreen';
import { WatchlistScreen } from '../screens/WatchlistScreen';
import { useUnreadAlertCount } from '../services/alerts';
import { colors, fontFamilies, palettes } from '../theme';
import type { TabParamList } from './types';
import { useTabBarStyle } from './useTabBarStyle';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, activeIcon: IconName, idleIcon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }: { focused: boolean; color: string }) => (
      <Icon name={focused ? activeIcon : idleIcon} size={24} color={color} />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation(['common', 'watch']);
  const unreadCount = useUnreadAlertCount();
  const tabBarStyle = useTabBarStyle();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palettes.dark.accent,
        tabBarInactiveTintColor: palettes.dark.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle,
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(t('tabs.map'), 'map', 'map-outline')}
      />
      <Tab.Screen
        name="Requests"
        component={RequestsScreen}
        options={createTabOptions(t('tabs.requests'), 'file-document', 'file-document-outline')}
      />
      <Tab.Screen
        name="Watchlist"
        component={WatchlistScreen}
        options={{
          ...createTabOptions(t('tabs.watchlist'), 'eye', 'eye-outline'),
          ...(unreadCount > 0 && {
            tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
            tabBarAccessibilityLabel: t('watch:tabLabel', { count: unreadCount }),
          }),
        }}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), 'account-circle', 'account-circle-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  badge: {
    end: -10,
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    color: colors.midnight,
    backgroundColor: colors.cyan,
  },
});
