import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/schema';

/**
 * Runs a query that reduces many reports to a few rows. The planner cannot tell how few, and under
 * its defaults it sorts on disk and leaves its parallel workers idle.
 */
export function countRows<Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> {
  return db.transaction().execute(async (trx) => {
    await sql`select set_config('work_mem', '64MB', true), set_config('parallel_tuple_cost', '0', true)`.execute(
      trx,
    );
    return (await query.execute(trx)).rows;
  });
}
