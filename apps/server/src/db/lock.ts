import { sql } from 'kysely';
import type { Db } from './schema';

/** Waits for the named lock, which every server process shares, and holds it until the transaction ends. */
export async function takeLock(transaction: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
