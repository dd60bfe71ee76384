import { defineConfig } from 'vitest/config';

const project = (name: string, include: string, timeout: number) => ({
  test: { name, include: [include], testTimeout: timeout, hookTimeout: timeout, maxWorkers: 2 },
});

export default defineConfig({
  test: {
    projects: [
      project('system', 'system/*.test.ts', 240_000),
      project('package', 'system/package/*.test.ts', 1_800_000),
    ],
  },
});
