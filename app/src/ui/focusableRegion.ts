import { Platform, type ViewProps } from 'react-native';

/**
 * Props for a part of the page that a browser's keyboard must reach, as it must to scroll one.
 * Without a name, a screen reader would say all of its text on arriving.
 */
export const focusableRegion = (name: string, tabIndex: 0 | -1 = 0): ViewProps =>
  Platform.OS === 'web' ? { role: 'region', 'aria-label': name, tabIndex } : {};
