import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '@/screens/account/SignInScreen';
import { MarkReviewScreen } from '@/screens/hazards/MarkReviewScreen';
import { NavigationScreen } from '@/screens/navigation/NavigationScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { RouteOptionsScreen } from '@/screens/routeOptions/RouteOptionsScreen';
import { SavedRouteScreen } from '@/screens/saved/SavedRouteScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { BellScreen } from '@/screens/settings/BellScreen';
import { RideSummaryScreen } from '@/screens/summary/RideSummaryScreen';
import { useAppSelector } from '@/store/hooks';
import { palettes, useTheme, type Palette } from '@/theme';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

function createNavigationTheme(base: Theme, colors: Palette): Theme {
  const { primary, background, text, border } = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary,
      background,
      text,
      border,
      card: colors.surface,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, palettes.light),
  dark: createNavigationTheme(DarkTheme, palettes.dark),
};

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { scheme } = useTheme();
  const hasCompletedOnboarding = useAppSelector(
    (state) => state.settings.hasCompletedOnboarding,
  );
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[scheme]}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name='Tabs' component={TabNavigator} />
            <Stack.Screen
              name='Search'
              component={SearchScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name='RouteOptions' component={RouteOptionsScreen} />
            <Stack.Screen name='SavedRoute' component={SavedRouteScreen} />
            <Stack.Screen
              name='Navigation'
              component={NavigationScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name='RideSummary' component={RideSummaryScreen} />
            <Stack.Screen name='MarkReview' component={MarkReviewScreen} />
            <Stack.Screen name='SignIn' component={SignInScreen} />
            <Stack.Screen name='Bell' component={BellScreen} />
            <Stack.Screen name='About' component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name='Onboarding' component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
