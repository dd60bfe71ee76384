import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say an error as it appears. Only browsers do that for `role="alert"`. */
export function useSpokenError(message: string | false | undefined) {
  useEffect(() => {
    if (message && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
