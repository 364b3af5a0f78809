import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, motion, sizes } from '../constants/theme';
import type { IconName } from '../types/iconName';
import { Icon } from './Icon';
import { layout } from './layoutStyles';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Makes the button a switch. */
  isOn?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOn,
  style,
}: IconButtonProps): ReactNode {
  return (
    <SpringPressable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      pressedScale={motion.tilePressScale}
      style={[layout.center, styles.button, style]}
    >
      <Icon name={icon} color={isOn ? 'accent' : color} size={24} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
});
