import { ActivityIndicator, StyleSheet } from 'react-native';
import { buttonLook, type ButtonVariant } from './controlLooks';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, radius, size, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares a `Row` with its siblings. */
  grow?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, disabled, busy, grow }: Props) {
  const { text, box } = buttonLook(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, box, variant !== 'primary' && styles.lesser, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text variant="row" color={text} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  lesser: { minHeight: size.field },
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
