import { StyleSheet, View } from 'react-native';
import { initialsOf } from '@/platform/text';
import { Text } from './Text';
import { colors } from './theme';

interface Props {
  name: string;
  size?: number;
  onHero?: boolean;
}

export function Avatar({ name, size = 40, onHero }: Props) {
  const backgroundColor = onHero ? colors.heroControl : colors.ink;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Text
        variant="row"
        color="onHero"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
