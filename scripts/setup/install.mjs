import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fromRoot, npm, run, STATE_FOLDER } from './tools.mjs';

const UNFINISHED = join(STATE_FOLDER, 'installing');

const readJson = (...path) => JSON.parse(readFileSync(fromRoot(...path), 'utf8'));

/** Asks the packages themselves, so that it does not matter who installed them or how. */
export function isInstalled() {
  if (existsSync(UNFINISHED)) return false;
  return Object.entries(readJson('package-lock.json').packages)
    .filter(([path, entry]) => path.includes('node_modules/') && !entry.optional && !entry.devOptional)
    .every(
      ([path, { link, version }]) =>
        existsSync(fromRoot(path, 'package.json')) &&
        (link || readJson(path, 'package.json').version === version),
    );
}

export async function install() {
  // A sound install that has only fallen behind the lock file is brought up to date in place.
  const isSound = existsSync(fromRoot('node_modules')) && !existsSync(UNFINISHED);
  const command = isSound ? ['install', '--no-save'] : ['ci'];
  writeFileSync(UNFINISHED, '');
  await run([...npm, ...command, '--include=dev', '--no-audit', '--no-fund'], {
    quiet: true,
    // The flags of an outer `npm pack` or `npm install` arrive as settings.
    env: { npm_config_dry_run: 'false', npm_config_global: 'false' },
  });
  rmSync(UNFINISHED);
}
