import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { buttonLook, type ButtonVariant } from './controlLooks';
import { Icon, type IconName } from './Icon';
import { colors } from './theme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in the icon's place, and ignores presses. */
  busy?: boolean;
}

interface Props extends ButtonProps {
  variant: ButtonVariant;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** What `Button` and `IconButton` share. A busy one is not disabled, since it would lose the keyboard's focus. */
export function ButtonFrame({ label, onPress, variant, icon, disabled, busy, style, children }: Props) {
  const { text, box } = buttonLook(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.frame, box, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!busy && icon && <Icon name={icon} size={children ? 20 : 22} color={text} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
