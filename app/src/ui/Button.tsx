import { StyleSheet } from 'react-native';
import { ButtonFrame, type ButtonProps } from './ButtonFrame';
import { buttonLook } from './controlLooks';
import { Text } from './Text';
import { radius, size, space, textGrowth } from './theme';

interface Props extends ButtonProps {
  /** Shares a `Row` with its siblings. */
  grow?: boolean;
}

export function Button({ variant = 'primary', grow, ...button }: Props) {
  const { text } = buttonLook(variant, button.disabled);
  const style = [styles.button, variant !== 'primary' && styles.lesser, grow && styles.grow];
  return (
    <ButtonFrame {...button} variant={variant} style={style}>
      <Text variant="row" color={text} centered maxFontSizeMultiplier={textGrowth.limited}>
        {button.label}
      </Text>
    </ButtonFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  lesser: { minHeight: size.field },
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
