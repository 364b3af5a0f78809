import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../constants/theme';

/** Whether a control's label has reached its largest size, at which a grid drops one column. */
export function useHasLargeText(): boolean {
  // Android reports the scale as a 32-bit float, in which 1.3 is 1.29999995.
  return useWindowDimensions().fontScale >= Math.fround(COMPACT_FONT_SCALE);
}
