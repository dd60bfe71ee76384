import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, space, surface } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Empty({ icon, title, message, action }: Props) {
  return (
    <View style={styles.card}>
      <Icon name={icon} size={32} color="muted" />
      <Text variant="row" centered>
        {title}
      </Text>
      {message ? (
        <Text variant="meta" centered>
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button variant="secondary" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surface,
    backgroundColor: colors.page,
    borderStyle: 'dashed',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  action: { minWidth: 140, marginTop: space.sm },
});
