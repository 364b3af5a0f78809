import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useScreenLayout } from '../hooks/useScreenLayout';

/** Holds a screen's main actions below its scroll view. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const { insets, gutter, isLandscape } = useScreenLayout();
  const paddingTop = isLandscape ? spacing.small : spacing.large;
  const padding = {
    paddingTop,
    paddingHorizontal: gutter,
    paddingBottom: insets.bottom + paddingTop,
  };
  return <View style={[styles.footer, padding]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: colors.cardBorder, backgroundColor: colors.sheet },
});
