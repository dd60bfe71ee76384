import { authRoutes, type Credentials, type Staff } from '@university-staff/core/auth';
import { useState } from 'react';
import { call, revoke } from '../api';
import { ignoreFailure } from '../storage';
import { beginSession, currentTokens, endSession, useSession } from './store';

export { useSession, type SessionEnd } from './store';

/** For screens behind Sign-in. One that is still closing after sign-out keeps its person. */
export function useStaff(): Staff {
  const current = useSession((state) => state.staff);
  const [first] = useState(current);
  const staff = current ?? first;
  if (!staff) throw new Error('useStaff needs a session');
  return staff;
}

export async function signIn(credentials: Credentials) {
  await beginSession(await call(authRoutes.login, { body: credentials }));
}

/** Ends the session here at once, and on the server if it can be reached. The queue stays. */
export function signOut() {
  const tokens = currentTokens();
  endSession('signed_out');
  if (tokens) revoke(tokens).catch(ignoreFailure);
}
