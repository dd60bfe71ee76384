import Ionicons from '@expo/vector-icons/Ionicons';
import { type ColorName, colors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the text or the control around it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
