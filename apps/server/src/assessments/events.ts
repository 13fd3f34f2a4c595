import { isDeepStrictEqual } from 'node:util';
import { classify, eventFactsOf } from '@landslide/domain';
import { sql } from 'kysely';
import type { Clock } from '../clock';
import { toJson } from '../db/columns';
import type { Db } from '../db/schema';
import { invalidFields } from '../http/refusal';
import { changed } from '../reports/changed';
import { findReport } from '../reports/queries';
import type { ReportRow } from '../reports/tables';

/** Links form trees, and an event's id is that of the report at the root. */
export const inEvent = (eventId: string) =>
  sql<boolean>`(event_id = ${eventId} and (id = ${eventId} or event_id <> id))`;

function readMembers(trx: Db, eventId: string) {
  return trx
    .selectFrom('reports')
    .select(['id', 'type', 'observations', 'confirmed_at', 'deleted', 'assessment', 'event_facts'])
    .where(inEvent(eventId))
    .orderBy('event_at')
    .orderBy('received_at')
    .orderBy('confirmed_at')
    .orderBy('id')
    .execute();
}

/** The report, and all that are linked to it directly or through others. */
async function branchOf(trx: Db, row: ReportRow): Promise<Set<string>> {
  const members = await readMembers(trx, row.event_id);
  const branch = new Set([row.id]);
  for (const id of branch)
    for (const member of members) if (member.assessment?.sameAs === id) branch.add(member.id);
  return branch;
}

/** Moves the report and its branch to the event of `sameAs`, or to one of their own. Returns its id. */
export async function relink(trx: Db, clock: Clock, row: ReportRow, sameAs: string | null): Promise<string> {
  const branch = await branchOf(trx, row);
  if (sameAs === row.id) throw invalidFields({ sameAs: 'A report cannot be linked to itself.' });
  if (sameAs && branch.has(sameAs))
    throw invalidFields({ sameAs: 'That report is linked to this one, so the links would form a cycle.' });
  const eventId = sameAs ? (await findReport(trx, sameAs))?.event_id : row.id;
  if (!eventId) throw invalidFields({ sameAs: 'There is no report with that id.' });

  await trx
    .updateTable('reports')
    .set({ event_id: eventId, ...changed(clock) })
    .where(sql<boolean>`id = any(${[...branch]}::uuid[])`)
    .where('event_id', '<>', eventId)
    .execute();
  return eventId;
}

/** Works out the event's facts again, and writes them to each of its reports that holds other ones. */
export async function settleEvent(trx: Db, clock: Clock, eventId: string): Promise<void> {
  const members = await readMembers(trx, eventId);
  const facts = eventFactsOf(
    eventId,
    members
      .filter((member) => member.confirmed_at !== null && !member.deleted)
      .map((member) => ({
        id: member.id,
        isLandslide: classify(member).isLandslide,
        losses: member.assessment,
      })),
  );
  const stale = members.filter((member) => !isDeepStrictEqual(member.event_facts, facts));
  if (stale.length === 0) return;
  await trx
    .updateTable('reports')
    .set({
      event_facts: toJson(facts),
      stands_for_event: facts ? sql<boolean>`id = ${facts.reportId}` : false,
      ...changed(clock),
    })
    .where(sql<boolean>`id = any(${stale.map(({ id }) => id)}::uuid[])`)
    .execute();
}
