import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import {
  type ColorName,
  colors,
  COMPACT_FONT_SCALE,
  radii,
  sizes,
  typography,
} from '../constants/theme';
import { usePressScale } from '../hooks/usePressScale';
import type { IconName } from '../types/iconName';
import { Icon } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'outlined' | 'add' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, Record<'fill' | 'border' | 'text', ColorName>> = {
  primary: { fill: 'accent', border: 'accent', text: 'onAccent' },
  secondary: { fill: 'control', border: 'controlBorder', text: 'text' },
  outlined: { fill: 'control', border: 'accent', text: 'text' },
  add: { fill: 'control', border: 'accent', text: 'text' },
  destructive: { fill: 'card', border: 'error', text: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const { pressStyle, ...pressHandlers } = usePressScale();
  const { fill, border, text } = VARIANT_COLORS[variant];
  const iconElement = icon && <Icon name={icon} color={isDisabled ? 'textMuted' : text} />;
  return (
    <Animated.View style={[style, pressStyle]}>
      <PaperButton
        mode="outlined"
        accessibilityLabel={label}
        buttonColor={colors[fill]}
        textColor={colors[text]}
        icon={iconElement && (() => iconElement)}
        disabled={isDisabled}
        loading={isLoading}
        onPress={() => onPress()}
        {...pressHandlers}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[
          styles.button,
          { borderColor: colors[isDisabled ? 'controlBorder' : border] },
          (variant === 'add' || variant === 'destructive') && styles.dashed,
        ]}
        contentStyle={styles.content}
        labelStyle={styles.label}
      >
        {label}
      </PaperButton>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  dashed: { borderStyle: 'dashed' },
  content: { minHeight: sizes.touchTarget },
  label: { ...typography.button, letterSpacing: 0 },
});
