import { setUp } from './setup/index.mjs';
import { npm, run, tool } from './setup/tools.mjs';

const filters = process.argv.slice(2);

await setUp();
await run([...tool('vitest'), 'run', ...filters]);
if (filters.length === 0) await run([...npm, 'test', '--workspace', 'app', '--if-present']);
