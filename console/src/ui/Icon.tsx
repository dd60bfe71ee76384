import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Box } from '@mui/material';

export type IconName = keyof typeof glyphs;

const LOOK = {
  display: 'inline-flex',
  '&::before': { content: 'attr(data-glyph)', font: '20px/1 Ionicons' },
};

/** One of the app's own Ionicons. */
export function Icon({ name }: { name: IconName }) {
  return <Box component="span" aria-hidden data-glyph={String.fromCodePoint(glyphs[name])} sx={LOOK} />;
}
