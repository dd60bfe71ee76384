import { ActivityIndicator, StyleSheet } from 'react-native';
import { buttonLook, type ButtonVariant } from './controlLooks';
import { Icon, type IconName } from './Icon';
import { colors, radius, size } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** `secondary` is the bordered square that stands beside a footer's button; the others are round. */
  variant?: ButtonVariant;
  disabled?: boolean;
  busy?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'quiet', disabled, busy }: Props) {
  const { text, box } = buttonLook(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.round, box, variant === 'secondary' && styles.square]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        <Icon name={icon} size={22} color={text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { width: size.button, height: size.button, borderRadius: radius.button, borderWidth: 1 },
});
