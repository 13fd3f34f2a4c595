import { CompiledQuery } from 'kysely';
import type { Db } from './schema';

const names = new Map<string, string>();

export const preparedName = (text: string) => names.get(text);

/** A statement on a hot path: never rebuilt, and parsed and planned once on each connection. */
export function prepared<Row>(text: string) {
  if (!names.has(text)) names.set(text, `statement_${names.size}`);
  return async (db: Db, parameters: unknown[]): Promise<Row[]> =>
    (await db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}
