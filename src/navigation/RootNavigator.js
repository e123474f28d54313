import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useSessionStore } from '../stores/session';
import { useSettingsStore } from '../stores/settings';
import { useTheme } from '../theme';

import { TabNavigator } from './TabNavigator';
import { linking } from './linking';
import { STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const isMotionReduced = useReducedMotion();
  const hasCompletedOnboarding = useSettingsStore((state) => state.hasCompletedOnboarding);
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const [isReady, setIsReady] = useState(false);

  // After a 401, sign-in opens above the current screen, which keeps its state.
  useEffect(() => {
    if (!isReady || !isSessionExpired) return;
    useSessionStore.getState().acknowledgeExpiry();
    navigationRef.navigate('SignIn', { isSessionExpired: true });
  }, [isReady, isSessionExpired, navigationRef]);

  const handleReady = () => {
    setIsReady(true);
    SplashScreen.hide();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={theme.isRtl ? 'rtl' : 'ltr'}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={handleReady}
    >
      <Stack.Navigator
        // A link that arrives before onboarding is complete opens after it.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {STACK_ROUTES.map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
