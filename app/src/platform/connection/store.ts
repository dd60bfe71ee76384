import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// React Query's managers hold the state, so that queries and screens never disagree about it.
// The browser's own `online` event is dropped: being on a network is not reaching the server.
onlineManager.setEventListener(() => undefined);

export const setOnline = (online: boolean) => onlineManager.setOnline(online);

export const isOnline = () => onlineManager.isOnline();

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
