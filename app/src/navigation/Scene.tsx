import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, a screen that lies under another or under the drawer would still take Tab. */
function Scene({ children }: { children: ReactElement }) {
  const [isFocused, drawer] = [useIsFocused(), useDrawerStatus()];
  return (
    <View {...{ inert: !isFocused || drawer === 'open' }} style={styles.scene}>
      {children}
    </View>
  );
}

/** The `screenLayout` of the drawer and the tabs. */
export const sceneLayout = ({ children }: { children: ReactElement }) =>
  Platform.OS === 'web' ? <Scene>{children}</Scene> : children;

const styles = StyleSheet.create({ scene: { flex: 1 } });
