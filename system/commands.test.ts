import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { outputOf, runProcess, scratchFolder, startProcess } from '../server/src/testing/processes';
import { CHECKOUT, runProgram, whenServing } from '../server/src/testing/program';

const { path: cwd, remove } = scratchFolder('caller');
afterAll(remove);

test("npm start rebuilds nothing, keeps its data in the caller's folder, and stops with npm", async () => {
  const flags = ['--port', '0', '--empty', '--api-only', '--data', 'mine'];
  const demo = await whenServing(
    startProcess('npm', ['--prefix', CHECKOUT, 'start', '--', ...flags], { cwd }),
  );
  // It resolves only once every process that shares npm's output has ended.
  await demo.stop();
  expect(demo.output()).not.toMatch(/Installing|Generating|Building/);
  expect(readdirSync(join(cwd, 'mine'))).toContain('database');
  await expect(fetch(`${demo.url}/health`)).rejects.toThrow();
});

test("npm run cli ends with the command's status", async () => {
  expect(await runProcess('npm', ['--prefix', CHECKOUT, 'run', 'cli', '--', 'unheard-of'], { cwd })).toEqual({
    code: 1,
    output: expect.stringContaining("unknown command 'unheard-of'"),
  });
});

test("the program tells the package's version, and names a .env that it cannot read", async () => {
  const { version } = JSON.parse(readFileSync(join(CHECKOUT, 'package.json'), 'utf8'));
  expect(await runProgram(['--version'])).toEqual({ code: 0, output: `${version}\n` });
  // Root can read any file, but not a folder.
  mkdirSync(join(cwd, 'settings/.env'), { recursive: true });
  expect(await runProgram(['serve'], { cwd: join(cwd, 'settings') })).toEqual({
    code: 1,
    output: expect.stringMatching(/^Cannot read .*settings.\.env: .*\n$/),
  });
});

test('set-ups that start together take turns, even after one has died holding the lock', async () => {
  const lock = new URL('../scripts/setup/lock.mjs', import.meta.url);
  const holding = (work) => [
    ...['--input-type=module', '--eval'],
    `import fs from 'node:fs';
     import { setTimeout as sleep } from 'node:timers/promises';
     import { exclusively } from '${lock}';
     await exclusively('lock', async () => { ${work} });`,
  ];
  const slowlyAddOne = holding(`
    const count = Number(fs.readFileSync('count'));
    await sleep(100);
    fs.writeFileSync('count', String(count + 1));`);

  await runProcess(process.execPath, holding(`process.kill(process.pid, 'SIGKILL')`), { cwd });
  expect(readdirSync(join(cwd, 'lock'))).toHaveLength(1);
  writeFileSync(join(cwd, 'count'), '0');
  await Promise.all(Array.from({ length: 6 }, () => outputOf(process.execPath, slowlyAddOne, { cwd })));
  expect(readFileSync(join(cwd, 'count'), 'utf8')).toBe('6');
});
