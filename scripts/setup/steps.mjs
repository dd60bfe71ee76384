import { readFileSync, rmSync } from 'node:fs';
import { fromRoot, run, tool } from './tools.mjs';

export const prismaClient = {
  name: 'prisma',
  title: 'Generating the database client',
  inputs: ['server/prisma', 'server/prisma.config.ts'],
  output: 'server/src/generated/prisma/client.ts',
  build: () =>
    run([...tool('prisma', { folder: 'server' }), 'generate', '--no-hints'], {
      folder: 'server',
      quiet: true,
      // The schema engine is a download that generating does not use, so any program stands in.
      env: { PRISMA_SCHEMA_ENGINE_BINARY: process.execPath, CHECKPOINT_DISABLE: '1' },
    }),
};

export const server = {
  name: 'server',
  title: 'Building the server',
  inputs: ['core', 'server/src', 'server/prisma', 'package.json'],
  output: 'server/dist/cli.js',
  async build() {
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
    rmSync(fromRoot('server/dist'), { recursive: true, force: true });
    await build({
      absWorkingDir: fromRoot(),
      entryPoints: ['server/src/cli.ts'],
      outdir: 'server/dist',
      bundle: true,
      // Each command loads only its own code, so `serve` never loads the demo's.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
      logLevel: 'error',
    }).catch(() => process.exit(1));
  },
};

export const webApp = {
  name: 'app',
  title: 'Building the web app',
  inputs: ['core', 'app'],
  settings: Object.entries(process.env)
    .filter(([name]) => /^(APP|EXPO_PUBLIC)_/.test(name))
    .sort(),
  output: 'app/dist/index.html',
  build: () =>
    run([...tool('expo', { folder: 'app' }), 'export', '--platform', 'web', '--max-workers', '2'], {
      folder: 'app',
      quiet: true,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' },
    }),
};

export const backOffice = {
  name: 'console',
  title: 'Building the console',
  inputs: ['core', 'console', 'templates'],
  output: 'console/dist/index.html',
  build: () =>
    run([...tool('vite', { folder: 'console' }), 'build'], {
      folder: 'console',
      quiet: true,
      env: { NODE_ENV: 'production' },
    }),
};
