import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { type ColorName, COMPACT_FONT_SCALE } from '../../constants/theme';
import { useCompactFontScale } from '../../hooks/useCompactFontScale';

/** Keeps a gap between the long labels of adjacent tiles, at font scale 1. */
const MAX_WIDTH = 88;

interface TileLabelProps {
  text: string;
  color?: ColorName;
}

export function TileLabel({ text, color }: TileLabelProps): ReactNode {
  const maxWidth = MAX_WIDTH * useCompactFontScale();
  return (
    <AppText
      variant="caption"
      color={color}
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.label, { maxWidth }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 7, paddingHorizontal: 3, alignSelf: 'center', width: '100%' },
});
