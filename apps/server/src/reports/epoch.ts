import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { takeLock } from '../db/lock';
import type { Db } from '../db/schema';
import { THIS_TRANSACTION } from './changed';

/** Voids every cursor, so that phones and mirrors read all again and send what is missing. */
export async function beginEpoch(trx: Db): Promise<void> {
  await trx.deleteFrom('cursor_epoch').execute();
  await trx
    .insertInto('cursor_epoch')
    .values({ epoch: randomBytes(4).toString('hex') })
    .execute();
  await trx
    .updateTable('reports')
    .set({ change_xid: THIS_TRANSACTION })
    .where('change_xid', '<>', THIS_TRANSACTION)
    .execute();
}

/** Begins the first epoch, or a new one if the rows were copied in from a cluster whose ids ran ahead. */
export async function ensureEpoch(db: Db): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await takeLock(trx, 'epoch');
    const sound = await trx
      .selectFrom('cursor_epoch')
      .select('epoch')
      .where(
        sql<boolean>`(select coalesce(max(change_xid), 0) from reports) < pg_snapshot_xmax(pg_current_snapshot())::text::bigint`,
      )
      .executeTakeFirst();
    if (!sound) await beginEpoch(trx);
  });
}
