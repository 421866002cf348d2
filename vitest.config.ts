import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev}/**/*.test.ts'],
    setupFiles: ['packages/core/test/setup.ts'],
    // Tests change process.env.TZ, which has no effect inside a worker thread.
    pool: 'forks',
    reporters: 'dot',
    testTimeout: 30_000,
  },
});
