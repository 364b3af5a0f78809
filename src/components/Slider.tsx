import NativeSlider from '@react-native-community/slider';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Range } from '../constants/limits';
import { colors, COMPACT_FONT_SCALE, radii, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { Meter } from './Meter';

const THUMB_SIZE = 18;
/** The horizontal padding of Android's SeekBar. */
const TRACK_INSET = 16;
const SEEK_BAR_HEIGHT = 18;

export interface SliderProps {
  label: string;
  value: number;
  range: Range;
  unit?: string;
  isDisabled?: boolean;
  /** Called with each value during a drag. */
  onDrag?: (value: number) => void;
  /** Called with the final value. The slider shows `value` again once the result settles. */
  onCommit: (value: number) => unknown;
}

/** A slider and its value. SeekBar's track has a fixed height, so it is transparent over a drawn one. */
export function Slider({
  label,
  value,
  range,
  unit = '',
  isDisabled = false,
  onDrag,
  onCommit,
}: SliderProps): ReactNode {
  const [draftValue, setDraftValue] = useState<number | null>(null);
  const isDragging = useRef(false);
  const shownValue = draftValue ?? value;
  const valueText = `${shownValue}${unit}`;
  const fraction = (shownValue - range.min) / (range.max - range.min);

  async function commitValue(newValue: number): Promise<void> {
    isDragging.current = false;
    setDraftValue(newValue);
    await onCommit(newValue);
    setDraftValue(null);
  }

  function handleValueChange(newValue: number): void {
    if (isDragging.current) {
      setDraftValue(newValue);
      onDrag?.(newValue);
    } else {
      // TalkBack and hardware keys change the value without a drag.
      commitValue(newValue);
    }
  }

  return (
    <View style={styles.row}>
      <View style={[layout.fill, styles.target]}>
        <View style={[layout.decoration, styles.track]}>
          <Meter fraction={fraction} height={6} color={isDisabled ? 'textMuted' : 'accent'} />
          <View
            style={[
              styles.thumb,
              { left: `${fraction * 100}%` },
              isDisabled && styles.disabledThumb,
            ]}
          />
        </View>
        <NativeSlider
          accessibilityLabel={label}
          // SeekBar ignores the aria-value props and reports only a share of its range.
          accessibilityValue={{ text: valueText }}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={shownValue}
          aria-disabled={isDisabled}
          disabled={isDisabled}
          value={shownValue}
          minimumValue={range.min}
          maximumValue={range.max}
          step={1}
          onSlidingStart={() => (isDragging.current = true)}
          onValueChange={handleValueChange}
          onSlidingComplete={commitValue}
          minimumTrackTintColor={colors.transparent}
          maximumTrackTintColor={colors.transparent}
          thumbTintColor={colors.transparent}
          style={styles.input}
        />
      </View>
      <AppText
        variant="label"
        color={isDisabled ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center' },
  track: { marginHorizontal: TRACK_INSET, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  disabledThumb: { backgroundColor: colors.textMuted },
  target: { height: sizes.touchTarget, justifyContent: 'center', overflow: 'hidden' },
  // The library ignores a larger height, so a transform stretches the input over the touch target.
  input: { height: SEEK_BAR_HEIGHT, transform: [{ scaleY: sizes.touchTarget / SEEK_BAR_HEIGHT }] },
  value: { minWidth: 38, textAlign: 'right' },
});
