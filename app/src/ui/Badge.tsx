import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, space, type Tone, tones, textGrowth } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** As wide as its label inside a `Row`; a `Stack` would stretch it. */
export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { text, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="badge" color={text} maxFontSizeMultiplier={textGrowth.limited}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.badge,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
});
