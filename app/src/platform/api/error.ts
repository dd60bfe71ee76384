import { REFUSALS, type RefusalReason } from '@university-staff/core/contract';

/** `unreachable` covers no network, a time-out, and any reply that is not our server's. */
export type FailureReason = RefusalReason | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string = reason,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** A fault of the app's own reads as `internal`. */
export const reasonOf = (error: unknown): FailureReason =>
  error instanceof ApiError ? error.reason : 'internal';

/** The reason for which the server would refuse the same request again, or null if a retry may pass. */
export function finalRefusalOf(error: unknown): RefusalReason | null {
  const reason = reasonOf(error);
  if (reason === 'unreachable') return null;
  const [status] = REFUSALS[reason];
  return status >= 500 || status === 429 || status === 401 ? null : reason;
}
