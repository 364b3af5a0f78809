import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../constants/theme';

/** The font scale of a control's label, for a width that must grow with that label. */
export function useCompactFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
}
