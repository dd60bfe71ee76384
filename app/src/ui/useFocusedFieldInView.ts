import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, Platform, type ScrollView, TextInput, type View } from 'react-native';

/** A field's label stands above it. */
const LABEL_ROOM = 40;

/** A ScrollView's props that bring the field being typed in above the keyboard, as Android does by itself. */
export function useFocusedFieldInView() {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (!innerViewRef.current) return;
      // Measuring does nothing for a field of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(innerViewRef.current, (_, top) =>
        ref.current?.scrollTo({ y: top - LABEL_ROOM }),
      );
    });
    return () => listener.remove();
  }, []);
  // React Native's type for this prop does not allow for the time before mounting.
  return { ref, innerViewRef: innerViewRef as RefObject<View> };
}
