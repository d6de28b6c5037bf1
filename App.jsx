import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './hooks/useServices';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/CrashScreen';
import { createAppStore } from './store/createAppStore';
import { colors, paperTheme } from './theme';

const FONT_FILES = {
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  ...Ionicons.font,
};

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [store, setStore] = useState(null);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    createAppStore(services).then(setStore);
  }, [services]);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="light" />
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error) => services.crashReports.captureError(error)}
              >
                {/* Dialogs render in the nearest host, and their errors must reach the boundary. */}
                <Portal.Host>
                  <RootNavigator />
                </Portal.Host>
              </ErrorBoundary>
            </PaperProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
