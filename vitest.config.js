import { defineConfig } from 'vitest/config';

// Each test has a server and a database of its own, so files share a process and load the source once.
const project = (name, include, more) => ({
  resolve: { alias: { '@': `${import.meta.dirname}/frontend` } },
  test: {
    name,
    include: [include],
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    ...more,
  },
});
const seeded = { setupFiles: 'core/tests/seed.ts' };
const cluster = { globalSetup: 'backend/tests/support/cluster-setup.ts' };

export default defineConfig({
  test: {
    projects: [
      project('core', 'core/src/**/*.test.ts', seeded),
      project('backend', 'backend/tests/**/*.test.ts', {
        ...seeded,
        ...cluster,
        exclude: ['backend/tests/postgres/**'],
      }),
      project('postgres', 'backend/tests/postgres/*.test.ts', cluster),
      project('e2e', 'e2e/**/*.test.ts'),
      project('builds', 'scripts/tests/*.test.ts', { testTimeout: 1_800_000 }),
    ],
  },
});
