import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, colors, type TextVariant, typography } from '../constants/theme';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], textAlign: 'left' },
  centered: { textAlign: 'center' },
});
