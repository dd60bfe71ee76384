import { fileURLToPath } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { ok } from '../server/src/testing/client';
import { freePort, startProcess } from '../server/src/testing/processes';
import { passwordOf, prepareDeployment } from './support/deployment';

const portalHost = `127.0.0.1:${await freePort()}`;
const deployment = await prepareDeployment({ LINK_ORIGINS: `http://${portalHost}` });
await deployment.importTerm();
await deployment.run(['admin', 'add', 'editor'], passwordOf('editor'));
// One process issues the tickets, and the portal asks the other.
const [issuer, validator] = await Promise.all([deployment.serve(), deployment.serve()]);

const script = fileURLToPath(new URL('support/portal.php', import.meta.url));
const portal = startProcess('php', ['-d', `session.save_path=${deployment.cwd}`, '-S', portalHost, script], {
  cwd: deployment.cwd,
  env: { PATH: process.env.PATH, CAS_URL: `${validator.url}/cas` },
});
afterAll(() => portal.stop());
await portal.until(() => portal.output().includes('started'));

const editor = await issuer.signInAdmin('editor');
const teacher = await issuer.signIn('mvera');
const visit = async (url) => (await fetch(url, { redirect: 'manual' })).text();

async function oneTimeUrl(path) {
  const link = { group: 'Portales', title: path, url: `http://${portalHost}${path}`, authenticated: true };
  const { id } = ok(await editor.post('/admin/links', link));
  return ok(await teacher.post(`/links/${id}/ticket`)).url;
}

test.each(['/v2', '/v3', '/v3?curso=FIS101&vista=notas', '/'])(
  'phpCAS at %s signs the teacher in, once',
  async (path) => {
    const url = await oneTimeUrl(path);
    expect(await visit(url)).toBe('Signed in as mvera');
    expect(await visit(url)).toContain('Ticket refused');
  },
);

test('a ticket does not open another page, and is spent by the attempt', async () => {
  const url = await oneTimeUrl('/v2?curso=1');
  expect(await visit(url.replace('curso=1', 'curso=2'))).toContain('Ticket refused');
  expect(await visit(url)).toContain('Ticket refused');
});
