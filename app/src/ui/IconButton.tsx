import { StyleSheet } from 'react-native';
import { ButtonFrame, type ButtonProps } from './ButtonFrame';
import type { IconName } from './Icon';
import { radius, size } from './theme';

/** Only a screen reader says its label. It is round, but as `secondary` a square that stands beside a `Button`. */
export function IconButton({ variant = 'quiet', ...button }: ButtonProps & { icon: IconName }) {
  const style = variant === 'secondary' ? styles.square : styles.round;
  return <ButtonFrame {...button} variant={variant} style={style} />;
}

const styles = StyleSheet.create({
  round: { width: size.target, height: size.target, borderRadius: size.target / 2 },
  square: { width: size.button, height: size.button, borderRadius: radius.button },
});
