import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import bold from '../../assets/fonts/Inter-Bold.ttf';
import regular from '../../assets/fonts/Inter-Regular.ttf';
import semiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { fonts } from './theme';

const files = { [fonts.regular]: regular, [fonts.semiBold]: semiBold, [fonts.bold]: bold, ...Ionicons.font };

/** true once text can be drawn. If a font fails to load, the system's stands in. */
export function useAppFonts() {
  const [loaded, error] = useFonts(files);
  return loaded || error !== null;
}
