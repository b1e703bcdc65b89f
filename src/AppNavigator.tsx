import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AboutScreen } from './features/about/AboutScreen';
import { LicensesScreen } from './features/about/LicensesScreen';
import { BackupScreen } from './features/backup/BackupScreen';
import { BoardListScreen } from './features/boards/BoardListScreen';
import { PointBulkEditorScreen } from './features/points/PointBulkEditorScreen';
import { PointEditorScreen } from './features/points/PointEditorScreen';
import { ProScreen } from './features/pro/ProScreen';
import { BoardEditorScreen } from './features/boards/BoardEditorScreen';
import { CaptureScreen } from './features/capture/CaptureScreen';
import { CompareScreen } from './features/compare/CompareScreen';
import { PointImportScreen } from './features/import/PointImportScreen';
import { SessionMapScreen } from './features/map/SessionMapScreen';
import { SessionDetailScreen } from './features/sessions/SessionDetailScreen';
import { SessionDetailsEditorScreen } from './features/sessions/SessionDetailsEditorScreen';
import { SessionListScreen } from './features/sessions/SessionListScreen';
import { SessionReadingsScreen } from './features/sessions/SessionReadingsScreen';
import { DialogHost } from './features/shell/DialogHost';
import type { Routes } from './features/shell/routes';
import { useLayout } from './theme/use-layout';
import { useColors } from './theme/use-theme';

const Stack = createNativeStackNavigator<Routes>();

/** From iOS 26, a rightward drag anywhere goes back, which would take drags from the map. */
const EDGE_SWIPE_ONLY: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

export function AppNavigator(): ReactElement {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useReducedMotion();
  const modalAnimation = useLayout().size === 'compact' ? 'slide_from_bottom' : 'fade';
  const modalOptions: NativeStackNavigationOptions = {
    presentation: 'transparentModal',
    animation: isMotionReduced ? 'none' : modalAnimation,
  };
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children }) => <DialogHost>{children}</DialogHost>}
      >
        <Stack.Screen name="BoardList" component={BoardListScreen} />
        <Stack.Screen name="SessionList" component={SessionListScreen} />
        <Stack.Screen name="PointEditor" component={PointEditorScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="Capture" component={CaptureScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="SessionReadings" component={SessionReadingsScreen} />
        <Stack.Screen name="SessionMap" component={SessionMapScreen} options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        {/* Opened from Pro, these are iOS page sheets, whose insets differ from the window's. */}
        <Stack.Group
          screenLayout={({ children }) => (
            <SafeAreaProvider>
              <DialogHost>{children}</DialogHost>
            </SafeAreaProvider>
          )}
        >
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={modalOptions}>
          <Stack.Screen name="BoardEditor" component={BoardEditorScreen} />
          <Stack.Screen name="PointBulkEditor" component={PointBulkEditorScreen} />
          <Stack.Screen name="SessionDetailsEditor" component={SessionDetailsEditorScreen} />
          <Stack.Screen name="PointImport" component={PointImportScreen} />
          <Stack.Screen name="Pro" component={ProScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
