import { destination, pino, type LevelWithSilent } from 'pino';

/** Drivers attach a failed statement's values to their errors, so only these fields are logged. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack } = error;
  return { name, message, stack, code: 'code' in error ? error.code : undefined };
}

// Synchronous, since flushing at exit would hang once whatever reads the output has gone.
export const createLog = (level: LevelWithSilent) =>
  pino({ level, serializers: { err: describeError } }, destination({ sync: true }));
