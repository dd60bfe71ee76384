import { AccessibilityInfo, Alert, Platform, TurboModuleRegistry } from 'react-native';
import type SimpleToast from 'react-native-simple-toast';

export function toast(message: string) {
  // On Android the library shows the system's toast, which needs no module of its own and which TalkBack reads.
  if (Platform.OS === 'ios') {
    // The library throws at import without its native module, as in Expo Go.
    if (!TurboModuleRegistry.get('RNSimpleToast')) return Alert.alert(message);
    AccessibilityInfo.announceForAccessibility(message);
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const Toast: typeof SimpleToast = require('react-native-simple-toast').default;
  Toast.show(message, Toast.LONG);
}
