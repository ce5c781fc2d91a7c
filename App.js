import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ui';
import { AuthProvider, useAuth } from './src/context/AuthContext';
import { DeviceProvider, useDevice } from './src/context/DeviceContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useAppFonts } from './src/theme/fonts';

/**
 * @param {object} props
 * @param {ReturnType<import('./src/device').createDevice>} props.device
 * @param {ReturnType<import('./src/sync/runtime').createRuntime>} props.runtime
 */
export function App({ device, runtime }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceProvider device={device}>
          <ThemeProvider>
            <ErrorBoundary>
              <AuthProvider runtime={runtime}>
                <SplashGate>
                  <RootNavigator />
                </SplashGate>
              </AuthProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SplashGate({ children }) {
  const { splashScreen } = useDevice();
  const { isRestoring } = useAuth();
  const isReady = useAppFonts() && !isRestoring;

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  return isReady ? children : null;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
