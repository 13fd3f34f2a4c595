import type { Report, ReportUpload, User } from '@landslide/domain';
import { instant } from '../clock';
import type { Context } from '../context';
import { invalidFields, Refusal } from '../http/refusal';
import { discardDropped } from '../photos/discard';
import { eventTimeRefusal, queueingOf } from './device-time';
import { newRow, type Arrival } from './new-row';
import { findReport, insertReport, lockReport, patchReport } from './queries';
import { CONFLICTS, revise } from './revise';
import { namedReport } from './wire';

async function reviseStored(context: Context, owner: User, arrival: Arrival): Promise<Report> {
  const { db, clock, areas } = context;
  const { before, after, conflict } = await db.transaction().execute(async (trx) => {
    const row = await lockReport(trx, arrival.id);
    if (row?.owner_id !== owner.id) throw new Refusal('forbidden', 'Only its owner can change a report.');
    const revision = revise(row, arrival, areas);
    return {
      before: row,
      after: await patchReport(trx, clock, row, revision.patch),
      conflict: revision.conflict,
    };
  });
  await discardDropped(context, before, after);

  const report = await namedReport(db, after, owner);
  if (conflict) throw new Refusal(conflict, CONFLICTS[conflict], { report });
  return report;
}

/** Takes an owner's version of a report. A new report, the common case, costs one statement. */
export async function fileReport(
  context: Context,
  owner: User,
  id: string,
  upload: ReportUpload,
): Promise<Report> {
  if (upload.id !== null && upload.id !== id)
    throw invalidFields({ id: 'This differs from the id in the path.' });
  const { db, clock, areas } = context;
  const arrival = { id, ownerId: owner.id, upload, at: instant(clock) };

  const timeRefusal = eventTimeRefusal(upload, arrival.at, queueingOf(upload)?.at);
  if (!timeRefusal) {
    const row = newRow(arrival, areas);
    if (await insertReport(db, row)) return namedReport(db, row, owner);
  } else if (!(await findReport(db, id))) {
    throw timeRefusal;
  }
  return reviseStored(context, owner, arrival);
}
