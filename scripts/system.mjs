import { EVERYTHING, setUp } from './setup/index.mjs';
import { run, tool } from './setup/tools.mjs';

await setUp(EVERYTHING);
await run([...tool('vitest'), 'run', '--config', 'system/vitest.config.ts', ...process.argv.slice(2)]);
