import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_800ExtraBold } from '@expo-google-fonts/montserrat/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { startConnectivityMonitor } from './api/connectivity';
import { setServerUrl } from './api/serverUrl';
import { CrashFallback } from './components/common/feedback/CrashFallback';
import { ToastHost } from './components/common/overlays/ToastHost';
import { COLORS, IS_DARK_THEME } from './constants/theme';
import { AccountCacheProvider } from './context/AccountCacheProvider';
import { ConfirmProvider } from './context/ConfirmContext';
import { createNativeFilePart, FilePartContext } from './context/FilePartContext';
import { LanguageProvider } from './context/LanguageContext';
import { MapViewContext } from './context/MapViewContext';
import { Navigation } from './navigation';
import { persistor, store } from './store';

const FONTS = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_800ExtraBold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/**
 * `MapView` implements the interface in context/MapViewContext.js; omit it for no map.
 * `createFilePart` is described in context/FilePartContext.js.
 */
export function App({ serverUrl, MapView = null, createFilePart = createNativeFilePart }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useLayoutEffect(() => {
    setServerUrl(serverUrl);
    return startConnectivityMonitor();
  }, [serverUrl]);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={IS_DARK_THEME ? 'light' : 'dark'} />
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <PersistGate persistor={persistor}>
            <LanguageProvider>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <AccountCacheProvider>
                  <MapViewContext value={MapView}>
                    <ConfirmProvider>
                      <FilePartContext value={createFilePart}>
                        <Navigation />
                      </FilePartContext>
                    </ConfirmProvider>
                  </MapViewContext>
                </AccountCacheProvider>
              </ErrorBoundary>
              <ToastHost />
            </LanguageProvider>
          </PersistGate>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.page } });
