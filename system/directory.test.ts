import { readFileSync } from 'node:fs';
import { Client, FilterParser } from 'ldapts';
import { expect, test } from 'vitest';
import { createLdapDirectory } from '../server/src/outside/ldap';
import { createLog } from '../server/src/platform/log';
import { makeCertificate, PEOPLE, READER, startSlapd } from './support/slapd';

const slapd = await startSlapd([
  { uid: 'ana', userPassword: 'contraseña de Ana', employeeType: 'staff', mail: 'Ana@example.edu' },
  { uid: 'BRojas', userPassword: 'pw' },
  { uid: 'c(*)\\', userPassword: 'pw' },
  { uid: ['dora', 'rector'], userPassword: 'pw' },
  { uid: 'twin', userPassword: 'pw' },
  { uid: 'twin', userPassword: 'pw' },
  { uid: 'eva luna', userPassword: 'pw' },
  { uid: 'nopassword' },
]);

const directory = (settings = {}) =>
  createLdapDirectory(
    {
      url: slapd.url,
      baseDn: PEOPLE,
      usernameAttribute: 'uid',
      searcher: READER,
      timeout: 30_000,
      ...settings,
    },
    createLog('silent'),
  );
const signInAna = (settings = {}) => directory(settings).verify('ana', 'contraseña de Ana');
const UNAVAILABLE = { reason: 'directory_unavailable' };

test.each([
  ['ana', 'contraseña de Ana', true],
  ['ana', 'contraseña de ana', false],
  ['ana', '', false],
  ['ana', 'contraseña de Ana\0more', false],
  ['brojas', 'pw', true],
  ['nobody', 'pw', false],
  ['nopassword', 'pw', false],
  ['c(*)\\', 'pw', true],
  ['bro*', 'pw', false],
  ['*)(uid=brojas', 'pw', false],
  ['twin', 'pw', false],
  ['rector', 'pw', false],
])('%j with the password %j gives %s', async (username, password, isAccepted) => {
  expect(await directory().verify(username, password)).toBe(isAccepted);
});

test.each(['ｅva luna', 'eva  luna', 'eva\u00a0luna'])(
  'the directory finds an account for %j, but that spelling cannot try its password',
  async (spelling) => {
    const client = new Client({ url: slapd.url });
    await client.bind(READER.dn, READER.password);
    const { searchEntries } = await client.search(PEOPLE, { filter: `(uid=${spelling})` });
    await client.unbind();
    expect(searchEntries.map(({ uid }) => uid)).toEqual(['eva luna']);
    expect(await directory().verify(spelling, 'pw')).toBe(false);
    expect(await directory().verify('eva luna', 'pw')).toBe(true);
  },
);

test('the filter and the username attribute choose the accounts', async () => {
  const filter = FilterParser.parseString('(employeeType=staff)');
  expect(await signInAna({ filter })).toBe(true);
  expect(await directory({ filter }).verify('brojas', 'pw')).toBe(false);
  expect(await directory({ usernameAttribute: 'MAIL' }).verify('ana@example.edu', 'contraseña de Ana')).toBe(
    true,
  );
});

test('TLS needs a certificate from the given authority, for the right host', async () => {
  const ca = readFileSync(slapd.certificate, 'utf8');
  const otherCa = readFileSync(await makeCertificate(slapd.folder, 'other'), 'utf8');
  const otherName = slapd.tlsUrl.replace('127.0.0.1', 'localhost');
  expect(await signInAna({ url: slapd.tlsUrl, ca })).toBe(true);
  await expect(signInAna({ url: slapd.tlsUrl })).rejects.toMatchObject(UNAVAILABLE);
  await expect(signInAna({ url: slapd.tlsUrl, ca: otherCa })).rejects.toMatchObject(UNAVAILABLE);
  await expect(signInAna({ url: otherName, ca })).rejects.toMatchObject(UNAVAILABLE);
});

test("a fault in the server's own settings is not blamed on the user's password", async () => {
  await expect(signInAna({ searcher: { ...READER, password: 'old' } })).rejects.toMatchObject(UNAVAILABLE);
  await expect(signInAna({ baseDn: 'dc=elsewhere' })).rejects.toMatchObject(UNAVAILABLE);
});

test('a directory that is down or silent is unavailable, and is used again once it is back', async () => {
  await slapd.whileDown(() => expect(signInAna()).rejects.toMatchObject(UNAVAILABLE));
  for (const url of [slapd.url, slapd.tlsUrl]) {
    await slapd.whileFrozen(() =>
      expect(signInAna({ url, timeout: 300 })).rejects.toMatchObject(UNAVAILABLE),
    );
  }
  expect(await signInAna()).toBe(true);
});
