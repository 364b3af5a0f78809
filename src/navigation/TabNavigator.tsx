import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { GameModeScreen } from '../screens/gameMode/GameModeScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from '../types/routes';
import { Dock } from './Dock';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderDock(props: BottomTabBarProps): ReactNode {
  return <Dock {...props} />;
}

export function TabNavigator(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderDock}
      screenOptions={{ headerShown: false, sceneStyle: { paddingTop: top } }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="GameMode" component={GameModeScreen} />
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
