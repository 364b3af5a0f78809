import {
  type EdgeInsets,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

const PORTRAIT_DOCK = { height: 68, margin: 20 };
const LANDSCAPE_DOCK = { height: 58, margin: 8 };

interface ScreenLayout {
  insets: EdgeInsets;
  height: number;
  isLandscape: boolean;
  /** The horizontal padding that clears the insets and centers the content. */
  gutter: number;
  contentWidth: number;
  dockHeight: number;
  dockBottom: number;
  /** The distance from the bottom of the screen to the top of the dock. */
  dockTop: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const dock = isLandscape ? LANDSCAPE_DOCK : PORTRAIT_DOCK;
  const gutter = Math.max(
    spacing.gutter + Math.max(insets.left, insets.right),
    (width - sizes.maxContentWidth) / 2,
  );
  const dockBottom = insets.bottom + dock.margin;
  return {
    insets,
    height,
    isLandscape,
    gutter,
    contentWidth: width - 2 * gutter,
    dockHeight: dock.height,
    dockBottom,
    dockTop: dockBottom + dock.height,
  };
}
