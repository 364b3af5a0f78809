import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { colors } from '../constants/theme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AddGamesScreen } from '../screens/addGames/AddGamesScreen';
import { CrosshairScreen } from '../screens/crosshair/CrosshairScreen';
import { DiagnosticsScreen } from '../screens/diagnostics/DiagnosticsScreen';
import { DnsScreen } from '../screens/dns/DnsScreen';
import { GameProfileScreen } from '../screens/gameProfile/GameProfileScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import type { StackRoutes } from '../types/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddGames" component={AddGamesScreen} />
        <Stack.Screen name="GameProfile" component={GameProfileScreen} />
        <Stack.Screen name="Crosshair" component={CrosshairScreen} />
        <Stack.Screen name="Dns" component={DnsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
