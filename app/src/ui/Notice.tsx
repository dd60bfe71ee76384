import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, size, space, type Tone, tones } from './theme';
import { Touchable } from './Touchable';
import { useSpokenError } from './useSpokenError';

const toneIcons: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
  warning: 'warning',
  accent: 'information-circle',
  neutral: 'information-circle-outline',
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, with a chevron. */
  onPress?: () => void;
  /** A text button at the right, such as Retry or Undo. */
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'neutral', icon = toneIcons[tone], onPress, action }: Props) {
  const { text, fill, border } = tones[tone];
  const isError = tone === 'danger' && !onPress;
  useSpokenError(isError && message);
  const style = [styles.notice, { backgroundColor: fill, borderColor: border }];
  const content = (
    <>
      <Icon name={icon} size={18} color={text} />
      <Text variant="metaStrong" color={text} style={[styles.message, tone !== 'neutral' && styles.urgent]}>
        {message}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable aria-label={message} onPress={onPress} style={style}>
        {content}
        <Icon name="chevron-forward" size={18} color={text} />
      </Touchable>
    );
  }
  return (
    <View role={isError ? 'alert' : 'status'} aria-live={isError ? undefined : 'polite'} style={style}>
      {content}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="metaStrong" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: space.md },
  urgent: { fontSize: 14, lineHeight: 20 },
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
