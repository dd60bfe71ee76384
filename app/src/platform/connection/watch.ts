import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { SECOND } from '@university-staff/core/calendar';
import { SERVER_TIME_HEADER } from '@university-staff/core/contract';
import { universityRoutes } from '@university-staff/core/university';
import { AppState } from 'react-native';
import { call, serverUrl } from '../api';
import { ignoreFailure } from '../storage';
import { isOnline, setOnline } from './store';

const PROBE_INTERVAL = 3 * SECOND;

/** The client records the outcome of every call, so asking is enough. */
const probe = () => call(universityRoutes.health).catch(ignoreFailure);

export function watchConnection() {
  // Left alone, NetInfo would probe a third party, which says nothing about the campus's network.
  NetInfo.configure({
    reachabilityUrl: serverUrl + universityRoutes.health.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ headers }) => headers.has(SERVER_TIME_HEADER),
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setOnline(false);
    else if (!isOnline() || isInternetReachable === false) void probe();
  });
  // Probes overlap on purpose: one that hangs on a dead network must not delay the next.
  const timer = setInterval(() => {
    if (!isOnline() && focusManager.isFocused()) void probe();
  }, PROBE_INTERVAL);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    stopNetInfo();
    clearInterval(timer);
    appState?.remove();
  };
}
