import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { client, ok } from '../../server/src/testing/client';
import { outputOf, scratchFolder, startProcess } from '../../server/src/testing/processes';
import { CHECKOUT, whenServing } from '../../server/src/testing/program';

const SHIPPED = ['server/migrations', 'server/demo-page', 'app/assets/fonts', 'templates', 'app/dist/assets'];

// As in a user's shell, without what `npm run` and the test runner have added.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|cache|userconfig))|VITEST|NODE_ENV$|INIT_CWD$)/.test(name),
  ),
);

const filesIn = (folder) => readdirSync(folder, { recursive: true }).sort();
const snapshotOf = (folder) =>
  filesIn(folder).map((file) => `${file} ${statSync(join(folder, file)).mtimeMs}`);

const sources = {
  async 'a packed file'(folder) {
    await outputOf('npm', ['pack', '--pack-destination', folder], { cwd: CHECKOUT, env });
    return `./${readdirSync(folder).find((file) => file.endsWith('.tgz'))}`;
  },
  'a git URL': () => `git+${pathToFileURL(CHECKOUT)}`,
};

test.each(Object.keys(sources))('installed from %s, it runs the whole demo', async (source) => {
  const { path: cwd, remove } = scratchFolder('package');
  onTestFinished(remove);
  writeFileSync(join(cwd, 'package.json'), '{}');
  const install = ['install', '--prefer-offline', '--no-audit', '--no-fund', await sources[source](cwd)];
  await outputOf('npm', install, { cwd, env });
  const modules = join(cwd, 'node_modules');
  for (const folder of SHIPPED) {
    expect(filesIn(join(modules, 'university-staff', folder))).toEqual(filesIn(join(CHECKOUT, folder)));
  }
  const installed = snapshotOf(modules);

  const started = startProcess(join(modules, '.bin/university-staff'), ['demo', '--port', '0'], { cwd, env });
  onTestFinished(async () => void (await started.stop('SIGKILL')));
  const demo = await whenServing(started);
  const anonymous = client(demo.url);
  for (const page of ['/app/', '/console/']) {
    const [, script] = /<script[^>]* src="([^"]+)"/.exec((await anonymous.get(page)).text);
    const reply = await fetch(new URL(script, demo.url + page));
    expect([page, reply.status, reply.headers.get('content-type')]).toEqual([
      page,
      200,
      expect.stringContaining('javascript'),
    ]);
    await reply.arrayBuffer();
  }
  expect((await anonymous.get('/demo/')).text).toMatch(/^<!doctype html>/i);
  const { token } = ok(await anonymous.post('/auth/login', { username: 'teacher', password: 'demo' }));
  expect(ok(await client(demo.url, token).get('/sections')).length).toBeGreaterThan(1);

  expect(await demo.stop()).toBe(0);
  expect(readdirSync(cwd)).toContain('.data');
  expect(snapshotOf(modules)).toEqual(installed);
});
