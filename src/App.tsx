import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigator } from './AppNavigator';
import { EntitlementProvider } from './features/pro/EntitlementProvider';
import { DatabaseProvider } from './features/shell/DatabaseProvider';
import { ErrorBoundary } from './features/shell/ErrorBoundary';
import type { Services } from './services/services';

export function App({ services }: { services: Services }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <DatabaseProvider services={services}>
            <EntitlementProvider>
              <ErrorBoundary>
                <AppNavigator />
              </ErrorBoundary>
            </EntitlementProvider>
          </DatabaseProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
