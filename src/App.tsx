import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { MessageSnackbar } from './components/MessageSnackbar';
import { SheetHost } from './components/SheetHost';
import { paperTheme } from './constants/paperTheme';
import { colors } from './constants/theme';
import { StoresContext, useStores } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchPrompt } from './screens/launch/LaunchPrompt';
import { OnboardingScreen } from './screens/onboarding/OnboardingScreen';
import { StartupScreen } from './screens/startup/StartupScreen';
import type { Stores } from './stores/createStores';

interface AppProps {
  stores: Stores;
}

/** The React root of MainActivity. */
export function App({ stores }: AppProps): ReactNode {
  return (
    <StoresContext value={stores}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={paperTheme}>
            <StatusBar barStyle="light-content" />
            <SheetHost>
              <AppContent />
              <LaunchPrompt />
            </SheetHost>
            <MessageSnackbar />
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoresContext>
  );
}

function AppContent(): ReactNode {
  const { app } = useStores();
  const status = useStore(app.state, state => state.status);
  const isOnboarded = useStore(app.state, state => state.isOnboarded);
  if (status !== 'ready') {
    return <StartupScreen status={status} />;
  }
  return isOnboarded ? <RootNavigator /> : <OnboardingScreen />;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
