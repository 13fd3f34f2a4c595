import { randomBytes } from 'node:crypto';
import type { Db } from '../db/schema';

/** The named secret, made on first use and kept with the data, so that every process shares it. */
export async function loadSecret(db: Db, name: string): Promise<Buffer> {
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return Buffer.from(value, 'base64url');
}
