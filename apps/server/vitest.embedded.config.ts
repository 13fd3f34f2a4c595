import { defineProject } from 'vitest/config';

/** `*.postgres.test.ts` needs the real PostgreSQL; every other test runs here. */
export default defineProject({
  test: {
    name: 'server-embedded',
    include: ['**/*.test.ts'],
    exclude: ['**/*.postgres.test.ts', '**/node_modules/**'],
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
