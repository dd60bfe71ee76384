import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/ui';

const STEP = 10;
/** Longer than any cell's side; the cell clips the rest. */
const REACH = 240;
const STRIPES = Array.from(
  { length: REACH / STEP },
  (_, index) => `M${index * STEP} 0L0 ${index * STEP}`,
).join('');

/** Stripes that mark a holiday's cell by more than its colour. */
export function Hatching() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={STRIPES} stroke={colors.track} strokeWidth={3} strokeLinecap="square" />
      </Svg>
    </View>
  );
}
