import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { SpringPressable } from './SpringPressable';

export interface Segment<T> {
  value: T;
  label: string;
}

interface SegmentedControlProps<T> {
  label: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  /**
   * Slightly more than the labels need at font scale 1. Yoga measures a row of growing children as
   * its minimum width while they fit in it, and otherwise as the whole line.
   */
  minWidth: number;
}

export function SegmentedControl<T>({
  label,
  segments,
  value,
  onChange,
  minWidth,
}: SegmentedControlProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { minWidth }]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <SpringPressable
            key={segment.label}
            role="radio"
            label={`${label}: ${segment.label}`}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(segment.value)}
            style={styles.target}
          >
            <View style={[layout.center, styles.segment, isSelected && layout.selected]}>
              <AppText
                variant="detail"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingVertical: spacing.tiny,
  },
  segment: {
    flex: 1,
    paddingHorizontal: 6,
    borderRadius: radii.segment,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  label: { fontWeight: '500' },
});
