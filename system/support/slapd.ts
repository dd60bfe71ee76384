import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { freePort, outputOf, scratchFolder, startProcess } from '../../server/src/testing/processes';

const SUFFIX = 'dc=example,dc=edu';
export const PEOPLE = `ou=people,${SUFFIX}`;
export const READER = { dn: `cn=reader,${SUFFIX}`, password: 'the reader’s password' };

// Like many directories, it hides its entries from strangers and lets an empty password bind.
const CONFIGURATION = `
include /etc/ldap/schema/core.schema
include /etc/ldap/schema/cosine.schema
include /etc/ldap/schema/inetorgperson.schema
modulepath /usr/lib/ldap
moduleload back_mdb
allow bind_anon_dn
TLSCertificateFile server.pem
TLSCertificateKeyFile server.key
database mdb
suffix "${SUFFIX}"
directory data
dbnosync
access to attrs=userPassword by * auth
access to * by users read by * none
`;

const ldif = (entry: object) =>
  Object.entries(entry)
    .flatMap(([name, values]) =>
      [values].flat().map((value) => `${name}:: ${Buffer.from(value).toString('base64')}\n`),
    )
    .join('');

/** A self-signed certificate for 127.0.0.1. */
export async function makeCertificate(folder: string, name: string) {
  const request = `req -x509 -newkey rsa:2048 -nodes -days 2 -keyout ${name}.key -out ${name}.pem`;
  const subject = `-subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`;
  await outputOf('openssl', `${request} ${subject}`.split(' '), { cwd: folder });
  return join(folder, `${name}.pem`);
}

/** Debian's OpenLDAP on loopback, with and without TLS, until the file's tests end. `people` are attributes. */
export async function startSlapd(people: object[]) {
  const folder = scratchFolder('slapd');
  const options = { cwd: folder.path, env: { PATH: `${process.env.PATH}:/usr/sbin` } };
  mkdirSync(join(folder.path, 'data'));
  writeFileSync(join(folder.path, 'slapd.conf'), CONFIGURATION);
  const certificate = await makeCertificate(folder.path, 'server');
  const entries = [
    { dn: SUFFIX, objectClass: 'domain', dc: 'example' },
    { dn: PEOPLE, objectClass: 'organizationalUnit', ou: 'people' },
    { dn: READER.dn, objectClass: 'person', cn: 'reader', sn: 'reader', userPassword: READER.password },
    ...people.map((person, n) => ({
      ...{ dn: `cn=p${n},${PEOPLE}`, objectClass: 'inetOrgPerson', cn: `p${n}`, sn: `p${n}` },
      ...person,
    })),
  ];
  writeFileSync(join(folder.path, 'people.ldif'), entries.map(ldif).join('\n'));
  await outputOf('slapadd', ['-f', 'slapd.conf', '-l', 'people.ldif'], options);

  const url = `ldap://127.0.0.1:${await freePort()}`;
  const tlsUrl = `ldaps://127.0.0.1:${await freePort()}`;
  async function launch() {
    const started = startProcess(
      'slapd',
      ['-f', 'slapd.conf', '-h', `${url} ${tlsUrl}`, '-d', 'none'],
      options,
    );
    await started.until(() => outputOf('ldapwhoami', ['-x', '-H', url]).catch(() => undefined));
    return started;
  }
  let server = await launch();
  afterAll(() => server.stop('SIGKILL').then(folder.remove));

  return {
    url,
    tlsUrl,
    certificate,
    folder: folder.path,
    async whileDown(work: () => Promise<void>) {
      await server.stop();
      await work().finally(async () => (server = await launch()));
    },
    /** It still takes connections, but answers nothing. */
    async whileFrozen(work: () => Promise<void>) {
      server.child.kill('SIGSTOP');
      await work().finally(() => server.child.kill('SIGCONT'));
    },
  };
}
