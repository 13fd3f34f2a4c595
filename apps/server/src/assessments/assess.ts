import { isDeepStrictEqual } from 'node:util';
import type { AssessmentInput, User } from '@landslide/domain';
import { instant } from '../clock';
import type { Context } from '../context';
import { toJson } from '../db/columns';
import type { Db } from '../db/schema';
import { derivedColumns, versionOf } from '../reports/columns';
import { patchReport } from '../reports/queries';
import type { ReportRow } from '../reports/tables';
import { relink, settleEvent } from './events';

export interface Finding {
  row: ReportRow;
  manager: User;
  /** Null keeps the assessment that the report has. */
  input: AssessmentInput | null;
}

/** A repeat, as after a lost reply, adds nothing to the history. */
const isRepeat = ({ assessment }: ReportRow, input: AssessmentInput) =>
  isDeepStrictEqual(assessment, { ...assessment, ...input });

async function store(trx: Db, { clock, areas }: Context, row: ReportRow, input: AssessmentInput, by: User) {
  const assessment = { ...input, byUserId: by.id, at: instant(clock) };
  const derived = derivedColumns(areas, versionOf(row), assessment);
  const isMoved = derived.site_lat !== row.site_lat || derived.site_lng !== row.site_lng;
  const { revision } = await patchReport(trx, clock, row, {
    assessment,
    ...derived,
    ...(isMoved && { rain: null, rain_due_at: assessment.at }),
  });
  await trx
    .insertInto('assessments')
    .values({ report_id: row.id, revision, assessment: toJson(assessment) })
    .execute();
}

/** Stores the finding and brings each event that it touches up to date. Needs `lockManyReports` and the row's lock. */
export async function assess(trx: Db, context: Context, { row, manager, input }: Finding): Promise<void> {
  const eventIds = new Set([row.event_id]);
  if (input && !isRepeat(row, input)) {
    if (input.sameAs !== (row.assessment?.sameAs ?? null))
      eventIds.add(await relink(trx, context.clock, row, input.sameAs));
    await store(trx, context, row, input, manager);
  }
  for (const eventId of eventIds) await settleEvent(trx, context.clock, eventId);
}
