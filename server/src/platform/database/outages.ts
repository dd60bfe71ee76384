const NETWORK_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
]);
const PRISMA_CODES = new Set(['P1001', 'P1002', 'P1008', 'P1017', 'P2024', 'P2028', 'P2034', 'P2037']);
// Lost connections, deadlocks, exhausted resources and shutdowns.
const SQL_STATES = /^(08|40|53|57)/;
// The driver gives these no code.
const MESSAGES =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|not queryable|database system is/;

/** Whether the database failed in a way that trying again can cure. */
export function isOutage(error: unknown) {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_CODES.has(code) || PRISMA_CODES.has(code) || SQL_STATES.test(code) || MESSAGES.test(error.message)
  );
}
