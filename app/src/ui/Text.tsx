import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors, type TextVariant, typography } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        typography[variant],
        color && { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.ink, flexShrink: 1 },
  centered: { textAlign: 'center' },
});
