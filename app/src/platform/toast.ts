import { AccessibilityInfo, Alert, TurboModuleRegistry } from 'react-native';
import type SimpleToast from 'react-native-simple-toast';

export function toast(message: string) {
  // The library throws at import without its native module, as in Expo Go.
  if (!TurboModuleRegistry.get('RNSimpleToast')) return Alert.alert(message);
  AccessibilityInfo.announceForAccessibility(message);
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const Toast: typeof SimpleToast = require('react-native-simple-toast').default;
  Toast.show(message, Toast.LONG);
}
