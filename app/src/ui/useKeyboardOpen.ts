import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether a phone's keyboard takes part of the screen. A browser does not tell. */
export const useKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
