import { AccessibilityInfo, Alert, TurboModuleRegistry } from 'react-native';

export function toast(message: string) {
  // The library throws at import without its native module, as in Expo Go.
  if (!TurboModuleRegistry.get('RNSimpleToast')) return Alert.alert(message);
  AccessibilityInfo.announceForAccessibility(message);
  void import('react-native-simple-toast').then(({ default: Toast }) => Toast.show(message, Toast.LONG));
}
