import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useFontScale, useIsLargeText } from '@/hooks/common/useFontScale';
import { HazardsScreen } from '@/screens/hazards/HazardsScreen';
import { RideScreen } from '@/screens/ride/RideScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { spacing, typography, useTheme } from '@/theme';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<
  keyof TabParamList,
  { focused: IconName; idle: IconName }
> = {
  Ride: { focused: 'bike', idle: 'bike' },
  Saved: { focused: 'bookmark', idle: 'bookmark-outline' },
  Hazards: { focused: 'alert', idle: 'alert-outline' },
  Settings: { focused: 'cog', idle: 'cog-outline' },
};

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  // The navigator scales labels on Android. On iOS it shows the large content viewer on a long press instead.
  const labelScale = Platform.OS === 'ios' ? 1 : Math.max(1, fontScale);
  const labelGrowth = typography.small.lineHeight * (labelScale - 1);
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarItemStyle: isLargeText && styles.contentSizedItem,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.small, fontFamily: 'System' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + labelGrowth + insets.bottom,
          paddingTop: spacing.xs,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'focused' : 'idle']}
            size={26}
            color={focused ? 'primary' : 'textMuted'}
          />
        ),
      })}
    >
      <Tabs.Screen
        name='Ride'
        component={RideScreen}
        options={{ title: t('common.tabs.ride') }}
      />
      <Tabs.Screen
        name='Saved'
        component={SavedScreen}
        options={{ title: t('common.tabs.saved') }}
      />
      <Tabs.Screen
        name='Hazards'
        component={HazardsScreen}
        options={{ title: t('common.tabs.hazards') }}
      />
      <Tabs.Screen
        name='Settings'
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // `flex: -1` replaces the navigator's equal widths, which would truncate the longer labels.
  contentSizedItem: { flex: -1, flexGrow: 1 },
});
