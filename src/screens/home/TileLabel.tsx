import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { type ColorName, COMPACT_FONT_SCALE } from '../../constants/theme';

interface TileLabelProps {
  text: string;
  color?: ColorName;
}

export function TileLabel({ text, color }: TileLabelProps): ReactNode {
  return (
    <AppText
      variant="caption"
      color={color}
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 7, paddingHorizontal: 3, maxWidth: 88, alignSelf: 'center', width: '100%' },
});
