import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useRuntimeLoader } from '@hooks/useRuntimeLoader';
import { RootNavigator } from '@navigation/RootNavigator';
import { AppProviders } from '@screens/Shell/AppProviders';
import { ErrorBoundary } from '@screens/Shell/ErrorBoundary';
import { StartupFailureScreen } from '@screens/Shell/StartupFailureScreen';
import { fontAssets } from '@themes/fontAssets';

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status, runtime, retry } = useRuntimeLoader(services);
  const isReady = (areFontsLoaded || Boolean(fontError)) && status !== 'loading';

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          {status === 'failed' ? (
            <StartupFailureScreen languageCodes={services.getLanguageCodes()} onRetry={retry} />
          ) : (
            <AppProviders runtime={runtime}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </AppProviders>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
