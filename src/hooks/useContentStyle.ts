import type { ViewStyle } from 'react-native';
import { spacing } from '../constants/theme';
import { useScreenLayout } from './useScreenLayout';

export type BottomEdge = 'dock' | 'footer' | 'screen';

/** The content container style of a screen's scroll view, by what lies at its bottom edge. */
export function useContentStyle(bottomEdge: BottomEdge): ViewStyle {
  const { gutter, dockTop, insets } = useScreenLayout();
  const clearance = { dock: dockTop, footer: 0, screen: insets.bottom }[bottomEdge];
  return {
    flexGrow: 1,
    gap: spacing.medium,
    paddingTop: bottomEdge === 'dock' ? spacing.large : 0,
    paddingHorizontal: gutter,
    paddingBottom: clearance + spacing.gutter,
  };
}
