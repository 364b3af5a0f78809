import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

/** The arrangements and surfaces that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  stack: { gap: spacing.medium },
  center: { alignItems: 'center', justifyContent: 'center' },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radii.card,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.large,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accent },
  decoration: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
