import { MINUTE, wallClockAt } from '@university-staff/core/calendar';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from './storage';
import { universityStore, useUniversity } from './university';

const clockStore = create<{ offset: number }>()(
  persist(() => ({ offset: 0 }), { name: 'clock', storage: createJSONStorage(() => deviceStorage) }),
);

/** Moves a reading of the device's clock, such as a query's `dataUpdatedAt`, onto the server's. */
export const toServerTime = (deviceTime: number) => deviceTime + clockStore.getState().offset;

export const serverNow = () => toServerTime(Date.now());

/**
 * The server read its clock somewhere between the request and the reply, which bounds the offset.
 * Moving it only as far as those bounds require keeps a slow reply from spoiling a quick one's reading.
 */
export function recordServerTime(serverTime: number, sentAt: number, receivedAt: number) {
  const known = clockStore.getState().offset;
  const offset = Math.max(serverTime - receivedAt, Math.min(known, serverTime - sentAt));
  if (offset !== known) clockStore.setState({ offset });
}

/** Runs `listener` when a reply shows that the phone's clock was set back, or the server's forward. */
export const onClockSetBack = (listener: () => void) =>
  clockStore.subscribe(({ offset }, previous) => offset - previous.offset > MINUTE && listener());

/** The university's date and time at an instant. */
export const wallClock = (instant: number | string) =>
  wallClockAt(new Date(instant).getTime(), universityStore.getState().university?.utcOffsets ?? []);

/** The server's time, rounded down to `interval` and redrawn as each one begins. */
export function useNow(interval = MINUTE) {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, interval - (serverNow() % interval));
        onChange();
      };
      tick();
      const stopWatchingOffset = clockStore.subscribe(tick);
      const appState = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        stopWatchingOffset();
        appState?.remove();
      };
    },
    [interval],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(serverNow() / interval) * interval);
}

export const useToday = () => wallClockAt(useNow(), useUniversity()?.utcOffsets ?? []).date;
