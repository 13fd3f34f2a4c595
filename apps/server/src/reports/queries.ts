import { canRead, type User } from '@landslide/domain';
import type { Updateable } from 'kysely';
import type { Clock } from '../clock';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import { notFound } from '../http/refusal';
import { changed } from './changed';
import type { ReportRow, ReportsTable } from './tables';

export type ReportPatch = Partial<ReportRow>;

/** Spelled out, since a prepared `select *` breaks in a running server when a migration adds a column. */
const COLUMNS = [
  ...(['id', 'owner_id', 'type', 'other_text', 'lat', 'lng', 'accuracy_m', 'location_adjusted'] as const),
  ...(['place_name', 'event_at', 'urgency', 'description', 'people_affected', 'observations'] as const),
  ...(['photos', 'lists_photos', 'weather', 'created_at', 'updated_at', 'deleted', 'late_version'] as const),
  ...(['status', 'status_events', 'confirmed_at', 'assessment', 'event_id', 'search_text', 'kind'] as const),
  ...(['area1_code', 'area1_name', 'area2_code', 'area2_name', 'rain', 'rain_due_at'] as const),
  ...(['clock_doubtful', 'received_at', 'changed_at', 'revision'] as const),
] satisfies (keyof ReportRow)[];

const select = prepared<ReportRow>(`select ${COLUMNS.join()} from reports where id = $1`);
const selectLocked = prepared<ReportRow>(
  `select ${COLUMNS.join()} from reports where id = $1 for no key update`,
);
const insert = prepared<{ revision: number }>(
  `insert into reports (${COLUMNS.join()}) values (${COLUMNS.map((_, index) => `$${index + 1}`).join()})
   on conflict (id) do nothing returning revision`,
);

const toParameter = (value: unknown) => (typeof value === 'object' && value ? JSON.stringify(value) : value);

export async function findReport(db: Db, id: string): Promise<ReportRow | undefined> {
  return (await select(db, [id]))[0];
}

/** The row, which nobody else can change until the transaction ends. */
export async function lockReport(trx: Db, id: string): Promise<ReportRow | undefined> {
  return (await selectLocked(trx, [id]))[0];
}

/** Another reporter's report is as absent as one that does not exist. */
export function readableBy(reader: User, row: ReportRow | undefined): ReportRow {
  if (!row || !canRead(reader, { ownerId: row.owner_id })) throw notFound('report');
  return row;
}

/** False when the id is taken. */
export async function insertReport(db: Db, row: ReportRow): Promise<boolean> {
  return (
    (
      await insert(
        db,
        COLUMNS.map((column) => toParameter(row[column])),
      )
    ).length > 0
  );
}

/** Writes the patch to a locked row and marks the report changed. An empty patch changes nothing. */
export async function patchReport(
  trx: Db,
  clock: Clock,
  row: ReportRow,
  patch: ReportPatch,
): Promise<ReportRow> {
  const entries = Object.entries(patch).map(([column, value]) => [column, toParameter(value)] as const);
  if (entries.length === 0) return row;
  const stamp = await trx
    .updateTable('reports')
    .set({ ...(Object.fromEntries(entries) as Updateable<ReportsTable>), ...changed(clock) })
    .where('id', '=', row.id)
    .returning(['revision', 'changed_at'])
    .executeTakeFirstOrThrow();
  return { ...row, ...patch, ...stamp };
}
