import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
}

export function TextButton({ label, onPress }: TextButtonProps): ReactNode {
  return (
    <SpringPressable label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
