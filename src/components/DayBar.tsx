import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, radii } from '../constants/theme';
import type { DayTotal } from '../types/history';

const MIN_HEIGHT = 4;

interface DayBarProps {
  /** The days of the chart, ending with today. */
  totals: DayTotal[];
  index: number;
  width: number;
  maxHeight: number;
}

export function DayBar({ totals, index, width, maxHeight }: DayBarProps): ReactNode {
  const { playMs } = totals[index];
  const longestMs = Math.max(1, ...totals.map(total => total.playMs));
  const playedColor = index === totals.length - 1 ? colors.accent : colors.accentMuted;
  const barStyle = {
    width,
    height: Math.max(MIN_HEIGHT, (playMs / longestMs) * maxHeight),
    borderRadius: radii.segment,
    backgroundColor: playMs > 0 ? playedColor : colors.track,
  };
  return <View style={barStyle} />;
}
