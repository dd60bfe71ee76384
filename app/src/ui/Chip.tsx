import { StyleSheet } from 'react-native';
import { controlLooks } from './controlLooks';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, size, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `checkbox` where several can be chosen. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, icon, role = 'radio' }: Props) {
  const { text, box } = controlLooks[selected ? 'primary' : 'unselected'];
  return (
    <Touchable role={role} aria-label={label} aria-checked={selected} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={[styles.chip, box]}>
        {icon && <Icon name={icon} size={15} color={text} />}
        <Text variant="metaStrong" color={text}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, paddingVertical: space.xs, justifyContent: 'center', maxWidth: '100%' },
  chip: {
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
});
