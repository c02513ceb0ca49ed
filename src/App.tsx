import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersProvider, type Adapters } from './adapters';
import { ErrorBoundary, SnackbarHost } from './components/ui';
import { useStartup } from './hooks/useStartup';
import { useLanguageSync } from './i18n/useLanguageSync';
import { RootNavigator } from './navigation/RootNavigator';
import { useDeepLinkListener } from './navigation/useDeepLinks';
import { SessionProvider } from './services/SessionProvider';
import { colors, paperTheme } from './theme';

function AppContent() {
  const isReady = useStartup();
  useLanguageSync();
  useDeepLinkListener();
  if (!isReady) return null;

  // Paper's portal host is inside the session, so dialogs can use queries.
  return (
    <SessionProvider>
      <PaperProvider theme={paperTheme}>
        <View style={styles.root} onLayout={() => SplashScreen.hide()}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <SnackbarHost />
        </View>
      </PaperProvider>
    </SessionProvider>
  );
}

/** Returns the root component. Each entry point passes its own `adapters`. */
export function createApp(adapters: Adapters) {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AdaptersProvider adapters={adapters}>
              {/* The top of every screen is dark. */}
              <StatusBar style="light" />
              <AppContent />
            </AdaptersProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.midnight } });
