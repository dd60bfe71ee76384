import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

/** Children one below another. */
export function Stack({ gap, grow, style, ...props }: Props) {
  return <View {...props} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side, centred. `spread` pushes them to the two ends. */
export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...props
}: Props & { spread?: boolean; wrap?: boolean }) {
  return (
    <Stack {...props} gap={gap} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />
  );
}

// In a browser, an inline gap would override a `rowGap` in `style`.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
