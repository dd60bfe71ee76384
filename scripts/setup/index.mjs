import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from './fingerprint.mjs';
import { install, isInstalled } from './install.mjs';
import { exclusively } from './lock.mjs';
import { backOffice, prismaClient, server, webApp } from './steps.mjs';
import { fromRoot, STATE_FOLDER } from './tools.mjs';

const STILL_WORKING = 20_000;

export const SERVER = [server];
export const EVERYTHING = [server, webApp, backOffice];

// Progress goes to standard error, which leaves standard output to the command that follows.
async function withProgress(title, work) {
  const started = Date.now();
  const elapsed = () => `${Math.round((Date.now() - started) / 1000)} s`;
  console.error(`${title}...`);
  const ticker = setInterval(() => console.error(`${title}: ${elapsed()} so far`), STILL_WORKING);
  await work().finally(() => clearInterval(ticker));
  console.error(`${title}: done in ${elapsed()}`);
}

const alone = (name, work) =>
  exclusively(join(STATE_FOLDER, `${name}.lock`), work, () =>
    console.error(`Waiting for another command that is setting up (${name})...`),
  );

const refresh = ({ name, title, inputs, settings, output, build }) =>
  alone(name, async () => {
    const stamp = join(STATE_FOLDER, name);
    const wanted = fingerprint(['package-lock.json', 'scripts/setup/steps.mjs', ...inputs], settings);
    if (existsSync(fromRoot(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
    // A build that is interrupted must not pass for a finished one.
    rmSync(stamp, { force: true });
    await withProgress(title, build);
    writeFileSync(stamp, wanted);
  });

/** Installs what is missing, then builds whichever of the targets is out of date. */
export async function setUp(targets = []) {
  await alone('install', () => isInstalled() || withProgress('Installing dependencies', install));
  await refresh(prismaClient);
  await Promise.all(targets.map(refresh));
}
