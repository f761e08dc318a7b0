import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/src/**/*.test.ts'],
          setupFiles: 'core/tests/seed.ts',
          ...slow,
        },
      },
      {
        resolve: { alias: { '@': `${import.meta.dirname}/frontend` } },
        test: {
          name: 'backend',
          include: ['backend/tests/**/*.test.ts'],
          exclude: ['backend/tests/postgres/**'],
          globalSetup: 'backend/tests/support/cluster-setup.ts',
          setupFiles: 'core/tests/seed.ts',
          ...slow,
        },
      },
      {
        test: {
          name: 'postgres',
          include: ['backend/tests/postgres/*.test.ts'],
          globalSetup: 'backend/tests/support/cluster-setup.ts',
          ...slow,
        },
      },
      { test: { name: 'package', include: ['scripts/tests/*.test.ts'], testTimeout: 1_800_000 } },
      { test: { name: 'e2e', include: ['e2e/**/*.test.ts'], ...slow } },
    ],
  },
});
