import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fromRoot } from './tools.mjs';

const NOT_AN_INPUT = /^(\.(?!env)|(node_modules|dist|generated|testing|android|ios)$)|\.test\./;

function filesAt(path) {
  const found = statSync(fromRoot(path), { throwIfNoEntry: false });
  if (!found?.isDirectory()) return found ? [path] : [];
  return readdirSync(fromRoot(path))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
}

/** Changes when a source file under the paths does, or one of the settings. */
export function fingerprint(paths, settings = []) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of paths.flatMap(filesAt)) hash.update(`${file}\0`).update(readFileSync(fromRoot(file)));
  return hash.digest('hex');
}
