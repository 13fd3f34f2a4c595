import { onTestFinished } from 'vitest';
import { testDatabase } from './database';
import { buildTestApp, type TestOptions } from './test-app';

export type { Client } from './client';
export { postgresUrl, testDatabase } from './database';
export * from './factories';
export { scratchFolder } from './scratch-folder';
export { keysIn } from './stored-files';

/** A fresh server for one test. Pass another's `db` and `photos` for a second process, or a restart. */
export async function testServer(options: TestOptions = {}) {
  const server = await buildTestApp(options.db ?? (await testDatabase()), options);
  onTestFinished(() => server.app.close());
  return server;
}

export type TestServer = Awaited<ReturnType<typeof testServer>>;
export type Person = Awaited<ReturnType<TestServer['signIn']>>;
