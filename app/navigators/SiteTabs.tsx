import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertsScreen } from '@/app/tabs/AlertsScreen';
import { CamerasScreen } from '@/app/tabs/CamerasScreen';
import { InsightsScreen } from '@/app/tabs/InsightsScreen';
import { SearchScreen } from '@/app/tabs/SearchScreen';
import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import { Icon } from '@/components/ui/Icon';
import { useCameras } from '@/hooks/cameras/useCameras';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useThemeColors } from '@/hooks/useThemeColors';
import { playHaptic } from '@/lib/haptics';
import type { SiteTabParams } from '@/lib/navigation/params';
import { FONT_FAMILIES } from '@/lib/theme/font-families';
import type { IconName } from '@/lib/theme/icons';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof SiteTabParams, IconName> = {
  Alerts: 'bell',
  Cameras: 'camera',
  Search: 'search',
  Insights: 'insights',
  Settings: 'settings',
};

const Tabs = createBottomTabNavigator<SiteTabParams>();

function formatBadgeCount(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > 99 ? '99+' : String(count);
}

export function SiteTabs() {
  const site = useCurrentSite();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  // Fills the offline cache even if the Cameras tab is never opened.
  useCameras(site.id);
  return (
    <Tabs.Navigator
      screenListeners={{ tabPress: () => playHaptic('selection') }}
      // The key resets each tab's state when another site is selected.
      screenLayout={({ children }) => <Fragment key={site.id}>{children}</Fragment>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        // The bar has a fixed height. iOS has this default, but Android does not.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize: 11,
        },
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={27} color={focused ? 'default' : 'muted'} />
        ),
      })}
    >
      <Tabs.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{ tabBarBadge: formatBadgeCount(site.unreadAlertCount) }}
      />
      <Tabs.Screen name="Cameras" component={CamerasScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
