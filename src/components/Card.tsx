import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { layout } from './layoutStyles';

interface CardProps extends ViewProps {
  /** `rows` is for children that bring their own height. */
  variant?: 'padded' | 'rows' | 'hero';
}

export function Card({ variant = 'rows', style, ...viewProps }: CardProps): ReactNode {
  return <View {...viewProps} style={[layout.card, styles[variant], style]} />;
}

const styles = StyleSheet.create({
  padded: { gap: spacing.large },
  rows: { paddingVertical: spacing.tiny },
  hero: { borderRadius: radii.sheet, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
});
