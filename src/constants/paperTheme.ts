import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './theme';

// react-native-paper/babel has no mapping for MD3DarkTheme, so importing it bundles all of Paper.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    secondaryContainer: colors.control,
    onSecondaryContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.control,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.control,
    onSurfaceDisabled: colors.textMuted,
    outline: colors.controlBorder,
    error: colors.error,
    backdrop: colors.scrim,
    inverseSurface: colors.controlBorder,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.control,
      level4: colors.control,
      level5: colors.control,
    },
  },
};
