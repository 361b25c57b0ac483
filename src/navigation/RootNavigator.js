import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSetting } from '../core/settings/useSetting';
import { analysisRoutes } from '../features/analysis/routes';
import { assessmentsRoutes } from '../features/assessments/routes';
import { exportRoutes } from '../features/export/routes';
import { familyRoutes } from '../features/family/routes';
import { helpRoutes } from '../features/help/routes';
import { onboardingRoutes } from '../features/onboarding/routes';
import { paywallRoutes } from '../features/paywall/routes';
import { rewriteRoutes } from '../features/rewrite/routes';
import { settingsRoutes } from '../features/settings/routes';
import { syncRoutes } from '../features/sync/routes';
import { toolsRoutes } from '../features/tools/routes';
import { voiceRoutes } from '../features/voice/routes';
import { FILL } from '../ui/Stack';
import { useTheme } from '../ui/theme';
import { HomeTabs } from './HomeTabs';
import { useDeepLinks } from './useDeepLinks';

const Stack = createStackNavigator();

/** A route is `{name, getComponent, isModal?}`. A modal route slides up and has no swipe to go back. */
const MAIN_ROUTES = [
  { name: 'Home', getComponent: () => HomeTabs },
  ...analysisRoutes,
  ...rewriteRoutes,
  ...assessmentsRoutes,
  ...toolsRoutes,
  ...familyRoutes,
  ...voiceRoutes,
  ...settingsRoutes,
  ...paywallRoutes,
  ...syncRoutes,
  ...exportRoutes,
];

const MODAL_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const { background, text, primary } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background, card: background, text, primary },
    };
  }, [scheme, colors]);
}

export function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const isOnboarded = useSetting('isOnboarded');
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigationRef, isReady && isOnboarded);

  // Help is reachable during onboarding too.
  const routes = [...(isOnboarded ? MAIN_ROUTES : onboardingRoutes), ...helpRoutes];
  const screenOptions = {
    headerShown: false,
    cardStyle: FILL,
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {routes.map(({ name, getComponent, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={isModal ? MODAL_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
