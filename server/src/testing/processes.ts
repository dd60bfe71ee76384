import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen } from '../platform/http/listen';

const PATIENCE = 180_000;
const cleanUps: (() => void)[] = [];

/** Whatever a failed test leaves behind goes with its process, the latest first. */
function cleanUp() {
  while (cleanUps.length > 0) cleanUps.pop()?.();
}

process.on('exit', cleanUp);
// A test runner ends its workers with a signal, and then there is no exit event.
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.once(signal, () => {
    if (process.listenerCount(signal) > 0) return;
    cleanUp();
    process.kill(process.pid, signal);
  });
}

/** An empty folder that is removed when this process ends, if not before. */
export function scratchFolder(name: string) {
  const path = mkdtempSync(join(tmpdir(), `university-staff-${name}-`));
  // Servers that refuse to run as root must be able to enter it.
  chmodSync(path, 0o755);
  const remove = () => rmSync(path, { recursive: true, force: true, maxRetries: 5 });
  cleanUps.push(remove);
  return { path, remove };
}

/** For programs that cannot choose a port themselves. */
export async function freePort() {
  const { server, port } = await listen(0, '127.0.0.1');
  await once(server.close(), 'close');
  return port;
}

/** Starts a program and keeps what it prints. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, { ...options, stdio: 'pipe' });
  let output = '';
  let hasEnded = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  child.on('error', (error) => (output += error.message));
  // A program may end without reading its input.
  child.stdin.on('error', () => undefined);
  const ended = new Promise<number | null>((resolve) => child.on('close', resolve)).finally(
    () => (hasEnded = true),
  );
  const kill = () => child.kill(options.killSignal ?? 'SIGKILL');
  cleanUps.push(kill);

  return {
    child,
    /** The exit code, or null after a signal that was not handled. */
    ended,
    output: () => output,
    /** The first truthy result of `probe`. Fails with the program's output if it ends first. */
    async until<Result>(probe: () => Result | Promise<Result>) {
      for (const deadline = Date.now() + PATIENCE; !hasEnded && Date.now() < deadline; await sleep(50)) {
        const result = await probe();
        if (result) return result;
      }
      kill();
      throw new Error(`${command} did not get ready:\n${output.slice(-4000)}`);
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Runs a program to its end. */
export async function runProcess(
  command: string,
  args: string[],
  { input, ...options }: SpawnOptions & { input?: string } = {},
) {
  const started = startProcess(command, args, options);
  started.child.stdin.end(input);
  return { code: await started.ended, output: started.output() };
}

/** The output of a program that must succeed. */
export async function outputOf(...call: Parameters<typeof runProcess>) {
  const { code, output } = await runProcess(...call);
  if (code !== 0) throw new Error(`${call[0]} ended with ${code}:\n${output.slice(-4000)}`);
  return output;
}
