import { useWindowDimensions } from 'react-native';

/** Whether a name beside a row's controls would break in mid-word, on a small phone or with large text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
