import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from './features/about/AboutScreen';
import { BoardListScreen } from './features/boards/BoardListScreen';
import { ProScreen } from './features/pro/ProScreen';
import { BoardEditorScreen } from './features/boards/BoardEditorScreen';
import { CompareScreen } from './features/compare/CompareScreen';
import { SessionDetailScreen } from './features/sessions/SessionDetailScreen';
import { SessionDetailsEditorScreen } from './features/sessions/SessionDetailsEditorScreen';
import { SessionListScreen } from './features/sessions/SessionListScreen';
import { SessionReadingsScreen } from './features/sessions/SessionReadingsScreen';
import { DialogHost } from './features/shell/DialogHost';
import type { Routes } from './features/shell/routes';
import { useLayout } from './theme/use-layout';
import { useColors } from './theme/use-theme';

const Stack = createNativeStackNavigator<Routes>();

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
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="SessionReadings" component={SessionReadingsScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenOptions={modalOptions}>
          <Stack.Screen name="BoardEditor" component={BoardEditorScreen} />
          <Stack.Screen name="SessionDetailsEditor" component={SessionDetailsEditorScreen} />
          <Stack.Screen name="Pro" component={ProScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
