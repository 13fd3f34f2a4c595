import { idSchema, instantSchema } from '@landslide/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/schema';
import { allOf, type Condition } from './matching';

const placeSchema = z.tuple([instantSchema, idSchema]);

/** The last report of the page before. Neither of its parts ever changes, so pages hold under writes. */
export const afterParam = z.string().transform((text, check) => {
  const place = placeSchema.safeParse(text.split('_'));
  if (!place.success) check.addIssue('Give the next of the page before.');
  return place.data ?? z.NEVER;
});

export async function readPage(db: Db, condition: Condition, limit: number, after?: [string, string]) {
  // Asking for ids alone lets the index answer, and only the page's own rows are read from the table.
  const ids = db
    .selectFrom('reports')
    .select('id')
    .where(allOf(condition, after && sql`(received_at, id) < (${after[0]}, ${after[1]})`))
    .orderBy('received_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const found = await db
    .selectFrom('reports')
    .selectAll()
    .where(sql<boolean>`id = any(array(${ids}))`)
    .orderBy('received_at', 'desc')
    .orderBy('id', 'desc')
    .execute();

  const rows = found.slice(0, limit);
  const last = found.length > limit && rows.at(-1);
  return { rows, next: last ? `${last.received_at}_${last.id}` : null };
}
