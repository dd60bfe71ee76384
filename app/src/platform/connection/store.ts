import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// React Query's managers hold the state, so that queries and screens never disagree about it.
// The browser's own `online` event is dropped: being on a network is not reaching the server.
onlineManager.setEventListener(() => undefined);

export const isOnline = () => onlineManager.isOnline();

let changes = 0;

export function setOnline(online: boolean) {
  if (online !== isOnline()) changes++;
  onlineManager.setOnline(online);
}

/**
 * Call as a request leaves, and report through the result whether it was answered. A report from before the
 * last change is dropped: a late time-out would cut a connection that is back, and a late answer would
 * resend what has just failed, without a pause.
 */
export function connectionReporter() {
  const changesWhenSent = changes;
  return (isAnswered: boolean) => {
    if (changes === changesWhenSent) setOnline(isAnswered);
  };
}

/** Whether our server answers. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

export const useForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Runs `listener` when the connection returns and when the app comes to the front. */
export function onResume(listener: () => void) {
  const whenOn = (isOn: boolean) => isOn && listener();
  const stops = [onlineManager.subscribe(whenOn), focusManager.subscribe(whenOn)];
  return () => stops.forEach((stop) => stop());
}
