import { randomBytes } from 'node:crypto';

// Nothing listens on this port.
const NOWHERE = '127.0.0.1:1';

/** Settings that `serve` accepts, on a free port. The outside services are down unless `settings` name them. */
export const productionEnvironment = <Given extends { DATABASE_URL: string }>(settings: Given) => ({
  UNIVERSITY_NAME: 'Universidad de Prueba',
  PORT: '0',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  STUDENT_SECRET: randomBytes(32).toString('hex'),
  LDAP_URL: `ldap://${NOWHERE}`,
  LDAP_BASE_DN: 'dc=example,dc=edu',
  PORTAL_URL: `http://${NOWHERE}`,
  PUSH_URL: `http://${NOWHERE}`,
  ...settings,
});
