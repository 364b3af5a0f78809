import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Home' | 'GameMode' | 'Capture' | 'Settings', undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  AddGames: undefined;
  GameProfile: { packageName: string };
  /** With `packageName`, edits that game's own crosshair instead of the global one. */
  Crosshair: { packageName: string } | undefined;
  Dns: undefined;
  History: undefined;
  Diagnostics: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
