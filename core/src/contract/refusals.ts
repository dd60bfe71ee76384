import { z } from 'zod';

/** Every reason for which the server refuses, with its status and its default message. */
export const REFUSALS = {
  invalid: [400, 'The request is not valid'],
  unauthenticated: [401, 'Sign in first'],
  bad_credentials: [401, 'Wrong username or password'],
  session_expired: [401, 'The session has expired'],
  forbidden: [403, 'You do not have access to this'],
  not_staff: [403, 'Not a staff account'],
  not_enrolled: [403, 'Not enrolled in this class'],
  not_found: [404, 'Not found'],
  unknown_code: [404, 'Unknown code'],
  not_published: [404, 'Menu not yet published'],
  outside_window: [409, 'Attendance opens 10 minutes before the block and runs until its end'],
  not_open: [409, 'Attendance has not been opened'],
  already_closed: [409, 'Attendance is already closed'],
  holiday: [409, 'There is no attendance on a holiday'],
  cancelled: [409, 'This class was cancelled'],
  edit_window_closed: [409, 'This entry can no longer be edited'],
  full: [409, 'No places left'],
  already_exists: [409, 'This already exists'],
  confirm_removals: [409, 'This import removes a lot; confirm the removals to go on'],
  code_expired: [410, 'Code expired'],
  activity_ended: [410, 'This activity has ended'],
  too_large: [413, 'The request is too large'],
  import_invalid: [422, 'The files have problems; nothing was imported'],
  too_many_attempts: [429, 'Too many attempts; try again in a few minutes'],
  alert_limit: [429, 'A section can receive 10 alerts a day'],
  internal: [500, 'The server failed; try again'],
  unavailable: [503, 'The server is busy or restarting; try again'],
  directory_unavailable: [503, "The university's directory is not answering; try again"],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalReason = keyof typeof REFUSALS;

export const RefusalBody = z
  .looseObject({ reason: z.enum(Object.keys(REFUSALS) as RefusalReason[]), message: z.string() })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.infer<typeof RefusalBody>;
