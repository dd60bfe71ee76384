// Runs React Native's codegen, the first step of both native builds. It needs no SDK, and it finds
// faults in a library's specs that bundling does not.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('..', import.meta.url));
const codegen = createRequire(import.meta.url).resolve('react-native/scripts/generate-codegen-artifacts.js');

for (const platform of ['android', 'ios']) {
  const scratch = mkdtempSync(join(tmpdir(), 'codegen-'));
  const output = join(scratch, 'output');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [codegen, '--path', app, '--targetPlatform', platform, '--outputPath', output, '--forceOutputPath'],
    // Codegen leaves folders of its own in the temporary one.
    { cwd: app, encoding: 'utf8', env: { ...process.env, TMPDIR: scratch } },
  );
  const files = status === 0 ? readdirSync(output, { recursive: true }) : [];
  rmSync(scratch, { recursive: true, force: true });

  // Codegen also succeeds when it finds no library at all.
  if (files.some((file) => file.includes('RNYamapPlusSpec'))) {
    console.log(`Codegen passed for ${platform}`);
  } else {
    console.error(`${stdout}${stderr}Codegen failed for ${platform}, or skipped the map's library`);
    process.exitCode = 1;
  }
}
