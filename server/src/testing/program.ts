import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runProcess, startProcess } from './processes';

export const CHECKOUT = fileURLToPath(new URL('../../..', import.meta.url));
/** What `npm run build` writes. */
export const PROGRAM = join(CHECKOUT, 'server/dist/cli.js');

interface Options {
  /** The program's whole environment, apart from PATH. */
  env?: Record<string, string | undefined>;
  cwd?: string;
}

const isolated = ({ env, cwd = tmpdir() }: Options) => ({ cwd, env: { PATH: process.env.PATH, ...env } });

/** Runs a command of the built program to its end. */
export const runProgram = (args: string[], options: Options & { input?: string } = {}) =>
  runProcess(process.execPath, [PROGRAM, ...args], { ...isolated(options), input: options.input });

/** Waits until a started `demo` or `serve` has printed its address and answers there. */
export async function whenServing(server: ReturnType<typeof startProcess>) {
  const url = await server.until(() => /(http:\/\/127\.0\.0\.1:\d+)\D/.exec(server.output())?.[1]);
  await server.until(async () => (await fetch(`${url}/health`).catch(() => undefined))?.ok);
  return { ...server, url, port: Number(new URL(url).port) };
}

/** Starts `demo` or `serve` of the built program. Give it port 0, or the port of one that it replaces. */
export const startProgram = (args: string[], options: Options = {}) =>
  whenServing(startProcess(process.execPath, [PROGRAM, ...args], isolated(options)));
