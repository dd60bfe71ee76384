import { EVERYTHING, SERVER, setUp } from './setup/index.mjs';

await setUp(process.argv.includes('--api-only') ? SERVER : EVERYTHING);
