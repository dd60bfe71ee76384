import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space, surface } from './theme';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one button. */
export function Card({ onPress, style, ...props }: ViewProps & { onPress?: () => void }) {
  if (onPress) return <Touchable {...props} onPress={onPress} style={[styles.card, style]} />;
  return <View {...props} style={[styles.card, style]} />;
}

/** The black card that leads a screen. Its text takes `onHero`, `heroMuted` or `accent`. */
export function HeroCard({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.hero, style]} />;
}

const styles = StyleSheet.create({
  card: { ...surface, padding: space.card, gap: space.sm },
  hero: { backgroundColor: colors.hero, borderRadius: radius.hero, padding: space.gutter, gap: space.md },
});
