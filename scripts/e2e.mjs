import { EVERYTHING, setUp } from './setup/index.mjs';
import { run, tool } from './setup/tools.mjs';

await setUp(EVERYTHING);
const playwright = tool('@playwright/test', { program: 'playwright' });
await run([...playwright, 'test', '--config', 'e2e/playwright.config.ts', ...process.argv.slice(2)]);
