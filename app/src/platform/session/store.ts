import type { IdKey, Session, Staff, Tokens } from '@university-staff/core/auth';
import { HOUR } from '@university-staff/core/calendar';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { ignoreFailure, parseStored, personalShelf, readSecret, writeSecret } from '../storage';

export type SessionEnd = 'signed_out' | 'expired';

interface Secret extends Tokens {
  idKey: IdKey;
  staffId: string;
  /** On the device's clock. */
  signedInAt: number;
}

interface SessionState {
  staff: Staff | null;
  idKey: IdKey | null;
  /** Why the last session ended, for Sign-in to explain. */
  endedBecause: SessionEnd | null;
}

/** A browser may be a classroom's. On a phone, only the server ends a session. */
const SESSION_LIMIT = Platform.OS === 'web' ? 12 * HOUR : Infinity;

export const useSession = create<SessionState>(() => ({ staff: null, idKey: null, endedBecause: null }));

let secret: Secret | null = null;

export const currentTokens = (): Tokens | null => secret;

/** Differs for every sign-in, also by the same person. */
export const currentSessionId = () => secret?.idKey.id ?? null;

function keepSecret(next: Secret | null) {
  secret = next;
  writeSecret(next && JSON.stringify(next)).catch(ignoreFailure);
}

export function keepTokens(tokens: Tokens) {
  if (secret) keepSecret({ ...secret, ...tokens });
}

export function keepStaff(staff: Staff) {
  personalShelf.write({ staff: JSON.stringify(staff) }).catch(ignoreFailure);
  useSession.setState({ staff, idKey: secret?.idKey ?? null, endedBecause: null });
}

export async function beginSession({ staff, ...keys }: Session) {
  await personalShelf.clear().catch(ignoreFailure);
  keepSecret({ ...keys, staffId: staff.id, signedInAt: Date.now() });
  keepStaff(staff);
}

export function endSession(endedBecause: SessionEnd) {
  keepSecret(null);
  useSession.setState({ staff: null, idKey: null, endedBecause });
  personalShelf.clear().catch(ignoreFailure);
}

export function endSessionIfTooOld() {
  if (secret && Date.now() - secret.signedInAt >= SESSION_LIMIT) endSession('expired');
}

export function restoreSession() {
  const stored = parseStored<Secret>(readSecret());
  const staff = parseStored<Staff>(personalShelf.get('staff'));
  // iOS keeps the keychain when an app is removed, so a secret alone is no session.
  if (!stored || !staff || stored.staffId !== staff.id) return;
  secret = stored;
  useSession.setState({ staff, idKey: stored.idKey });
  endSessionIfTooOld();
}
