import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts'],
    // Files share a worker's loaded modules and its compiled PGlite. Each still has its own server and database.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
