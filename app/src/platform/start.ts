import { authRoutes } from '@university-staff/core/auth';
import { MINUTE } from '@university-staff/core/calendar';
import { universityRoutes } from '@university-staff/core/university';
import { call } from './api';
import { onResume } from './connection';
import { watchConnection } from './connection/watch';
import { clearQueries, restoreQueries, storeQueries } from './queries/stored';
import { flushQueue, forgetLanes, startSending, type QueueSender } from './queue/sending';
import { loadQueue } from './queue/store';
import { currentSessionId, endSessionIfTooOld, keepStaff, restoreSession, useSession } from './session/store';
import { ignoreFailure } from './storage';
import { universityStore } from './university';

function refreshProfile() {
  endSessionIfTooOld();
  call(universityRoutes.university).then(
    (university) => universityStore.setState({ university }),
    ignoreFailure,
  );
  if (currentSessionId()) call(authRoutes.me).then(keepStaff, ignoreFailure);
}

/** Reads the last session, its cache and its queue from the device. It makes no request. */
export function restoreData() {
  restoreSession();
  const { staff } = useSession.getState();
  if (staff) restoreQueries();
  loadQueue(staff?.id ?? null);
}

/** Keeps the cache and the queue in step with the session and the connection, until stopped. */
export function startData(senders: readonly QueueSender[]) {
  const stopFollowingSession = useSession.subscribe(({ staff, idKey }, previous) => {
    if (idKey?.id === previous.idKey?.id) return;
    clearQueries();
    forgetLanes();
    loadQueue(staff?.id ?? null);
    flushQueue();
    if (staff) refreshProfile();
  });
  const ageCheck = setInterval(endSessionIfTooOld, MINUTE);
  const stops = [
    stopFollowingSession,
    storeQueries(),
    watchConnection(),
    startSending(senders),
    onResume(refreshProfile),
  ];
  refreshProfile();
  return () => {
    clearInterval(ageCheck);
    stops.forEach((stop) => stop());
  };
}
