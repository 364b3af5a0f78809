import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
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
    elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.control },
  },
};
