import { inject, onTestFinished } from 'vitest';
import { openInMemory } from '../src/db/embedded';
import { migrate } from '../src/db/migrate';
import { openPostgres } from '../src/db/postgres';
import type { Db } from '../src/db/schema';
import { emptyDatabase } from './empty-database';
import { createDatabase } from './postgres-cluster';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** The cluster that this project's tests share. Undefined on the embedded database. */
export const postgresUrl = inject('postgresUrl');

/** Making a database takes seconds and emptying one milliseconds, so each worker keeps those that it made. */
const spare: Db[] = [];

async function create(): Promise<Db> {
  const db = postgresUrl ? openPostgres(await createDatabase(postgresUrl), 20) : await openInMemory();
  await migrate(db);
  return db;
}

/** A migrated database with no rows, for the length of one test. */
export async function testDatabase(): Promise<Db> {
  const db = spare.pop() ?? (await create());
  onTestFinished(async () => {
    await emptyDatabase(db);
    spare.push(db);
  });
  return db;
}
