import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from './components/Toast';
import { FONTS } from './constants/theme';
import { AdaptersContext } from './contexts/AdaptersContext';
import { ConnectivityProvider } from './contexts/ConnectivityContext';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';

const FONT_FILES = {
  ...Ionicons.font,
  [FONTS.regular]: require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
  [FONTS.semibold]: require('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf'),
  [FONTS.bold]: require('pretendard-std/dist/public/static/PretendardStd-Bold.otf'),
};

preventAutoHideAsync();

function AppStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** `adapters` holds everything that touches the device; see docs/architecture.md. */
export default function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <ThemeProvider>
              <ConnectivityProvider>
                <ToastProvider>
                  <AppStatusBar />
                  <ErrorBoundary FallbackComponent={ErrorScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                  <Toast />
                </ToastProvider>
              </ConnectivityProvider>
            </ThemeProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
