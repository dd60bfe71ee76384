import { z } from 'zod';
import type { LdapSettings } from '../outside/ldap';
import { DEFAULT_SETTINGS, type Settings } from '../platform/settings';
import { DatabaseSettings } from './database';
import { parseSettings, type Environment } from './environment';
import {
  CertificateFile,
  LdapFilter,
  numberFrom,
  Origins,
  Secret,
  secureUrl,
  TrustedProxies,
} from './values';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;

/** A rule across settings, checked even when others are wrong, so that one start names every problem. */
const about = (name: string, error: string) => ({ path: [name], error, when: () => true });

export const ServeSettings = DatabaseSettings.extend({
  UNIVERSITY_NAME: z.string(),
  MINIMUM_ATTENDANCE: numberFrom(0, 1, { whole: false }).default(DEFAULT_SETTINGS.minimumAttendance),
  TOKEN_SECRET: Secret,
  STUDENT_SECRET: Secret,

  HOST: z.string().default('127.0.0.1'),
  PORT: numberFrom(0, 65535).default(3000),
  TRUST_PROXY: TrustedProxies.optional(),
  CORS_ORIGINS: Origins.default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),

  LDAP_URL: secureUrl('ldap'),
  LDAP_BASE_DN: z.string(),
  LDAP_BIND_DN: z.string().optional(),
  LDAP_BIND_PASSWORD: z.string().optional(),
  LDAP_USERNAME_ATTRIBUTE: z
    .string()
    .regex(/^[a-z][a-z\d-]*$/i, 'must be the name of one attribute, such as uid')
    .default('uid'),
  LDAP_FILTER: LdapFilter.optional(),
  LDAP_CA_FILE: CertificateFile.optional(),
  LDAP_TIMEOUT_MS: numberFrom(100, 60_000).default(4000),

  PORTAL_URL: secureUrl('http'),
  PORTAL_TOKEN: z.string().optional(),
  PUSH_URL: secureUrl('http'),
  PUSH_TOKEN: z.string().optional(),
  LINK_ORIGINS: Origins.default([]),
})
  .refine(
    (given) => !given.TOKEN_SECRET || given.TOKEN_SECRET !== given.STUDENT_SECRET,
    about('STUDENT_SECRET', "must differ from TOKEN_SECRET, or the students' app could sign in as staff"),
  )
  .refine(
    (given) => !given.LDAP_BIND_DN || given.LDAP_BIND_PASSWORD,
    about('LDAP_BIND_PASSWORD', 'is missing, and LDAP_BIND_DN needs it'),
  )
  .refine(
    (given) => !given.LDAP_BIND_PASSWORD || given.LDAP_BIND_DN,
    about('LDAP_BIND_DN', 'is missing, and LDAP_BIND_PASSWORD needs it'),
  );

export function readConfiguration(environment: Environment) {
  const given = parseSettings(ServeSettings, environment);
  const { LDAP_BIND_DN: dn, LDAP_BIND_PASSWORD: password } = given;
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    mode: 'production',
    universityName: given.UNIVERSITY_NAME,
    timeZone: given.TIME_ZONE,
    minimumAttendance: given.MINIMUM_ATTENDANCE,
    tokenSecret: given.TOKEN_SECRET,
    studentSecret: given.STUDENT_SECRET,
    linkOrigins: given.LINK_ORIGINS,
    corsOrigins: given.CORS_ORIGINS,
    trustProxy: given.TRUST_PROXY ?? false,
  };
  const ldap: LdapSettings = {
    url: given.LDAP_URL,
    baseDn: given.LDAP_BASE_DN,
    usernameAttribute: given.LDAP_USERNAME_ATTRIBUTE,
    filter: given.LDAP_FILTER,
    searcher: dn && password ? { dn, password } : undefined,
    ca: given.LDAP_CA_FILE,
    timeout: given.LDAP_TIMEOUT_MS,
  };
  return {
    settings,
    ldap,
    databaseUrl: given.DATABASE_URL,
    host: given.HOST,
    port: given.PORT,
    logLevel: given.LOG_LEVEL,
    portal: { url: given.PORTAL_URL, token: given.PORTAL_TOKEN },
    push: { url: given.PUSH_URL, token: given.PUSH_TOKEN },
  };
}
