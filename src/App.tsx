import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ComponentContext } from '@/components/ComponentContext';
import { ToastHost } from '@/components/dialogs/toast';
import { useAppStartup } from '@/hooks/session/useAppStartup';
import { useComponentContextValue } from '@/hooks/session/useComponentContextValue';
import { useLanguageSync } from '@/hooks/session/useLanguageSync';
import { RootNavigator } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/shared/CrashScreen';
import { type AppDependencies, DependenciesContext } from '@/services/dependencies';
import { createAppStore } from '@/store/createAppStore';

function AppContent() {
  const isReady = useAppStartup();
  const componentContext = useComponentContextValue();
  useLanguageSync();

  return (
    <ComponentContext value={componentContext}>
      <ErrorBoundary FallbackComponent={CrashScreen}>{isReady && <RootNavigator />}</ErrorBoundary>
      <ToastHost />
    </ComponentContext>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [store] = useState(() => createAppStore(dependencies));

  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
