// Writes Prisma's client. The schema engine is a download that generating does not use, so any program stands in.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const server = new URL('../server/', import.meta.url);
const prisma = createRequire(server).resolve('prisma/build/index.js');

execFileSync(process.execPath, [prisma, 'generate', '--no-hints'], {
  cwd: server,
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, PRISMA_SCHEMA_ENGINE_BINARY: process.execPath, CHECKPOINT_DISABLE: '1' },
});
