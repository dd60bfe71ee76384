import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, colors, textGrowth, type TextVariant, typography } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props) {
  const isLarge = typography[variant].fontSize > typography.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? textGrowth.limited : textGrowth.full}
      aria-level={props.role === 'heading' ? 1 : undefined}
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
