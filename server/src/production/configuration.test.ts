import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { productionEnvironment } from '../testing/production';
import { readConfiguration, ServeSettings } from './configuration';

const sound = productionEnvironment({ DATABASE_URL: 'postgres://127.0.0.1/staff' });
const fromRoot = (path) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

function problemsWith(environment) {
  try {
    readConfiguration(environment);
    return [];
  } catch (error) {
    return error.message.split('\n  ').slice(1);
  }
}

test('an empty environment is told every required setting at once', () => {
  expect(problemsWith({ TOKEN_SECRET: ' ' })).toEqual(
    [
      'DATABASE_URL',
      'UNIVERSITY_NAME',
      'TOKEN_SECRET',
      'STUDENT_SECRET',
      'LDAP_URL',
      'LDAP_BASE_DN',
      'PORTAL_URL',
      'PUSH_URL',
    ].map((name) => `${name} is missing`),
  );
});

test('rules across settings are reported along with the others, and no value is repeated', () => {
  const problems = problemsWith({
    ...sound,
    DATABASE_URL: undefined,
    PORTAL_URL: 'hunter2',
    STUDENT_SECRET: sound.TOKEN_SECRET,
    LDAP_BIND_DN: 'cn=reader',
  });
  expect(problems.map((problem) => problem.split(' ')[0])).toEqual([
    'DATABASE_URL',
    'PORTAL_URL',
    'STUDENT_SECRET',
    'LDAP_BIND_PASSWORD',
  ]);
  expect(problems.join()).not.toMatch(new RegExp(`hunter2|${sound.TOKEN_SECRET}`));
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/staff'],
  ['TIME_ZONE', 'America/Valparaiso'],
  ['TOKEN_SECRET', '0123456789abcdef'],
  ['TOKEN_SECRET', 'ab'.repeat(32)],
  ['STUDENT_SECRET', 'please-change-me-to-a-long-random-value'],
  ['MINIMUM_ATTENDANCE', '75'],
  ['PORT', 'http'],
  ['PORT', '80.5'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://*.example.edu'],
  ['LINK_ORIGINS', 'https://portal.example.edu/login'],
  ['LOG_LEVEL', 'loud'],
  ['LDAP_URL', 'ldap://ldap.example.edu'],
  ['LDAP_URL', 'ldap://127.0.0.1.example.edu'],
  ['LDAP_URL', 'ldaps://'],
  ['LDAP_USERNAME_ATTRIBUTE', 'uid,mail'],
  ['LDAP_FILTER', '(objectClass=person'],
  ['LDAP_CA_FILE', 'no-such-file.pem'],
  ['LDAP_CA_FILE', 'package.json'],
  ['PORTAL_URL', 'http://portal.example.edu'],
  ['PUSH_URL', 'https://name:word@push.example.edu'],
])('%s cannot be %s', (name, value) => {
  expect(problemsWith({ ...sound, [name]: value })).toEqual([
    expect.stringMatching(new RegExp(`^${name} (must|is weak)`)),
  ]);
});

test('settings are read into their values', () => {
  const { settings, ldap, portal } = readConfiguration({
    ...sound,
    TIME_ZONE: 'America/Punta_Arenas',
    MINIMUM_ATTENDANCE: '0.8',
    TRUST_PROXY: '2',
    CORS_ORIGINS: 'https://A.example.edu/, https://b.example.edu:8443',
    LDAP_URL: 'ldaps://ldap.example.edu',
    LDAP_BIND_DN: 'cn=reader',
    LDAP_BIND_PASSWORD: ' spaced ',
    PORTAL_URL: 'https://portal.example.edu/api/',
  });
  expect(settings).toMatchObject({
    mode: 'production',
    timeZone: 'America/Punta_Arenas',
    minimumAttendance: 0.8,
    trustProxy: 2,
    corsOrigins: ['https://a.example.edu', 'https://b.example.edu:8443'],
    linkOrigins: [],
  });
  expect(ldap).toMatchObject({
    usernameAttribute: 'uid',
    searcher: { dn: 'cn=reader', password: ' spaced ' },
  });
  expect(portal.url).toBe('https://portal.example.edu/api');
});

test('the example file and the manual list exactly the settings that exist', () => {
  const names = Object.keys(ServeSettings.shape).sort();
  const listed = (path, pattern) => [...fromRoot(path).matchAll(pattern)].map(([, name]) => name).sort();
  expect(listed('.env.example', /^(?:# )?([A-Z_]+)=/gm)).toEqual(names);
  expect(listed('docs/configuration.md', /^\| `([A-Z_]+)`/gm)).toEqual(names);
});

test('the example file lacks only its secrets', () => {
  expect(problemsWith(parseEnv(fromRoot('.env.example')))).toEqual([
    'TOKEN_SECRET is missing',
    'STUDENT_SECRET is missing',
  ]);
});
