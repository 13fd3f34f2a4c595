import { defineProject } from 'vitest/config';
import { program } from '../../testing/prerequisites.ts';

const isInstalled = program('initdb') !== null;

/** `*.once.test.ts` needs no database or only the embedded one; every other test runs here again. */
export default defineProject({
  test: {
    name: 'server-postgres',
    include: isInstalled ? ['**/*.test.ts'] : [],
    exclude: ['**/*.once.test.ts', '**/node_modules/**'],
    globalSetup: isInstalled ? ['testing/postgres-setup.ts'] : [],
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
