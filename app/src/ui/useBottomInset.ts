import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from './useKeyboardOpen';

/** The room to leave for the home bar: none where a tab bar or the keyboard already covers it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useKeyboardOpen() || isInTab ? 0 : bottom;
}
