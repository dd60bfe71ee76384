import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { Text } from './Text';
import { colors, radius, size, space, surface, textGrowth } from './theme';

/** A calendar leaf that leads a row. `date` is YYYY-MM-DD. */
export function DateBox({ date }: { date: string }) {
  const format = useFormat();
  return (
    <View style={styles.box}>
      <Text variant="section" maxFontSizeMultiplier={textGrowth.limited}>
        {format.day(date, 'number')}
      </Text>
      <Text variant="label" color="accentText" maxFontSizeMultiplier={textGrowth.limited}>
        {format.day(date, 'month')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...surface,
    minWidth: size.button,
    alignItems: 'center',
    padding: space.xs,
    paddingBottom: space.sm,
    borderRadius: radius.badge,
    backgroundColor: colors.page,
  },
});
