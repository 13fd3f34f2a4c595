import { sql } from 'kysely';
import { lockManyReports } from '../assessments/lock';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { changed } from '../reports/changed';
import { readChanges } from '../reports/changes';
import { areaColumns } from '../reports/columns';

export const REPORTS_A_BATCH = 1000;
const AREA_COLUMNS = ['area1_code', 'area1_name', 'area2_code', 'area2_name'] as const;

/** Call it last in the transaction that changes the boundaries. */
export async function restartAssignment(trx: Db): Promise<void> {
  await lockManyReports(trx);
  await trx.deleteFrom('area_assignment').execute();
  const total = trx.selectFrom('reports').select(sql<number>`count(*)`.as('count'));
  await trx
    .insertInto('area_assignment')
    .values({ cursor: null, done: 0, total, is_caught_up: false })
    .execute();
}

type Correction = { id: string; site_lat: number; site_lng: number } & ReturnType<typeof areaColumns>;

/** A report that has moved since it was read is left alone, for the move brings it round again. */
async function correct(trx: Db, { clock }: Context, corrections: Correction[]): Promise<void> {
  const fixes = sql<Correction>`json_to_recordset(${JSON.stringify(corrections)})`.as<'fix'>(
    sql`fix (id uuid, site_lat float8, site_lng float8, ${sql.raw(AREA_COLUMNS.map((name) => `${name} text`).join())})`,
  );
  await trx
    .updateTable('reports')
    .from(fixes)
    .set((row) => ({
      ...Object.fromEntries(AREA_COLUMNS.map((name) => [name, row.ref(`fix.${name}`)])),
      ...changed(clock),
    }))
    .whereRef('reports.id', '=', 'fix.id')
    .where(
      sql<boolean>`(reports.site_lat, reports.site_lng) is not distinct from (fix.site_lat, fix.site_lng)`,
    )
    .execute();
}

/**
 * Checks the next reports of the change feed against the boundaries, and returns whether more are waiting.
 * New boundaries rewind the feed, and it is followed for good: so a report that was filed by a process
 * which still held the old ones, or that committed late, is put right however the timing fell.
 */
export async function assignBatch(context: Context): Promise<boolean> {
  const { db, areas } = context;
  await areas.refresh();
  return db.transaction().execute(async (trx) => {
    await lockManyReports(trx);
    const progress = await trx.selectFrom('area_assignment').selectAll().executeTakeFirst();
    if (!progress) return false;
    if (!(await areas.isCurrent(trx))) return true;

    const { rows, cursor, more } = await readChanges(trx, {
      since: progress.cursor ?? undefined,
      limit: REPORTS_A_BATCH,
      columns: ['id', 'site_lat', 'site_lng', ...AREA_COLUMNS],
    });
    if (cursor === progress.cursor) return false;
    const corrections = rows.flatMap(({ id, site_lat, site_lng, ...row }) => {
      const right = areaColumns(areas.locate({ lat: site_lat, lng: site_lng }));
      return AREA_COLUMNS.every((name) => row[name] === right[name])
        ? []
        : { id, site_lat, site_lng, ...right };
    });
    if (corrections.length > 0) await correct(trx, context, corrections);

    const isCaughtUp = progress.is_caught_up || !more || rows.length < REPORTS_A_BATCH;
    await trx
      .updateTable('area_assignment')
      .set({ cursor, done: Math.min(progress.done + rows.length, progress.total), is_caught_up: isCaughtUp })
      .execute();
    return more;
  });
}
