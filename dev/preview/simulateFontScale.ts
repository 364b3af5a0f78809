import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, type TextProps } from 'react-native';

interface TextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Scales text as Android's font size setting does. react-native-web has no such setting. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  const component = Text as unknown as TextComponent;
  const renderText = component.render;
  component.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale ?? fontScale);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return renderText({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}
