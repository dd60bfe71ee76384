import { StyleSheet, View } from 'react-native';
import { colors, space } from './theme';

/** `value` runs from 0 to 1. The bar only illustrates a figure written beside it, so screen readers skip it. */
export function ProgressBar({ value, onHero }: { value: number; onHero?: boolean }) {
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  return (
    <View aria-hidden style={[styles.track, onHero && styles.heroTrack]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, borderRadius: space.xs, backgroundColor: colors.track, overflow: 'hidden' },
  heroTrack: { backgroundColor: colors.heroControl },
  fill: { height: '100%', borderRadius: space.xs, backgroundColor: colors.accent },
});
