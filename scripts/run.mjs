// Runs the program from the checkout. It runs in this process, so signals and exit codes are its own.
import { EVERYTHING, SERVER, setUp } from './setup/index.mjs';

const [command, ...flags] = process.argv.slice(2);
const servesPages =
  ['demo', 'serve'].includes(command) && !flags.some((flag) => ['--api-only', '--help', '-h'].includes(flag));

if (['start', 'cli'].includes(process.env.npm_lifecycle_event)) {
  // npm moves to the project's root, but paths in the arguments mean the caller's folder.
  process.chdir(process.env.INIT_CWD ?? '.');
  // npm passes a signal only to the shell between us, and some shells die of it without passing it on.
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 250).unref();
}

await setUp(servesPages ? EVERYTHING : SERVER);
await import('../server/dist/cli.js');
