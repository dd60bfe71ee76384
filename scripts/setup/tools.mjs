import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const fromRoot = (...path) => join(fileURLToPath(new URL('../../', import.meta.url)), ...path);

/** Where the scripts remember what they have built. */
export const STATE_FOLDER = fromRoot('.setup');

const SIGNALS = ['SIGINT', 'SIGTERM'];
const running = new Set();

// Nothing that a script started may outlive it.
process.on('exit', () => running.forEach((child) => child.kill()));

/** Runs a program to its end, and ends this one if it fails. A quiet one prints only when it fails. */
export async function run([command, ...args], { folder = '.', env, quiet } = {}) {
  const child = spawn(command, args, {
    cwd: fromRoot(folder),
    env: { ...process.env, ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  let wasStopped = false;
  const passOn = (signal) => (wasStopped = child.kill(signal));
  running.add(child);
  for (const signal of SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit');
  for (const signal of SIGNALS) process.off(signal, passOn);
  running.delete(child);
  if (code === 0 && !wasStopped) return;
  if (!wasStopped) process.stderr.write(Buffer.concat(output));
  process.exit(code || 1);
}

/** The command that starts an installed package's program, as a workspace resolves it. */
export function tool(name, { folder = '.', program = name } = {}) {
  const require = createRequire(fromRoot(folder, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  return [process.execPath, join(dirname(manifest), bin[program] ?? bin)];
}

/** The npm that started this script. On Windows, `npm` alone cannot be spawned without a shell. */
export const npm = /npm-cli\.js$/.test(process.env.npm_execpath ?? '')
  ? [process.execPath, process.env.npm_execpath]
  : ['npm'];
