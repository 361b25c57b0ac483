import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from './shell/AppContent';
import { AppTheme } from './shell/AppTheme';
import { LaunchFailureScreen } from './shell/FailureScreen';
import { useCoreLifecycle } from './shell/useCoreLifecycle';
import { DeleteAllDataContext } from './components/DeleteAllDataContext';
import { Background } from './ui/Background';
import { FONT_ASSETS } from './ui/fonts';
import { FILL } from './ui/Stack';

/** @param {{services: import('./core/services/contract').Services}} props */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { core, failedStep, retry, deleteAllData } = useCoreLifecycle(services);
  const isReady = (areFontsLoaded || Boolean(fontError)) && Boolean(core || failedStep);

  useEffect(() => {
    if (isReady) services.systemUi.hideSplashScreen();
  }, [isReady, services]);

  return (
    <GestureHandlerRootView style={FILL}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {isReady && core ? (
            <DeleteAllDataContext value={deleteAllData}>
              <AppContent core={core} />
            </DeleteAllDataContext>
          ) : (
            <AppTheme preference="system" services={services}>
              {isReady ? (
                <LaunchFailureScreen failedStep={failedStep} services={services} onRetry={retry} />
              ) : (
                <Background />
              )}
            </AppTheme>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
