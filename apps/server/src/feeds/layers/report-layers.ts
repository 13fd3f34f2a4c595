import { FILED_STATUSES, idSchema, isOpen } from '@landslide/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import { insideBox } from '../../search/bbox';
import { allOf, matching, type Condition } from '../../search/matching';
import { afterParam } from '../../search/page';
import { REPORT_COLUMNS } from '../row/report-columns';
import { SOURCE_COLUMNS, type FeedSource } from '../row/source';
import type { Extent, Layer, Selection } from './layer';

const OPEN_STATUSES = FILED_STATUSES.filter((status) => isOpen({ status, deleted: false }));

export const IS_LANDSLIDE: Condition = sql`(stands_for_event and kind in ('failure', 'consequence'))`;
export const IS_WATCHED: Condition = sql`(kind = 'warning_sign' and not deleted and status in (${sql.join(OPEN_STATUSES)}))`;

type Findings = RawBuilder<FeedSource['assessment']>;
const OWN_FINDINGS: Findings = sql`assessment`;
const WITH_EVENT_LOSSES: Findings = sql`coalesce(assessment, '{}') || (event_facts -> 'losses')`;

function reportLayer(
  title: string,
  description: string,
  members: Condition,
  findings: Findings,
): Layer<FeedSource> {
  const selected = (db: Db, { filters, box, id }: Selection) =>
    db
      .selectFrom('reports')
      .where(allOf(members, matching(filters), box && insideBox(box), id && sql`id = ${id}`));

  return {
    title,
    description,
    columns: REPORT_COLUMNS,
    geometryType: 'Point',
    // A page of 1,000, and the record past it, take four queries.
    batchSize: 260,
    idSchema,
    keySchema: afterParam,
    idOf: (row) => row.id,
    keyOf: (row) => `${row.received_at}_${row.id}`,
    geometryOf: (row) => `{"type":"Point","coordinates":[${row.site_lng},${row.site_lat}]}`,

    reader: (db, selection) => (after, limit) => {
      const place = after ? afterParam.parse(after) : undefined;
      return selected(db, selection)
        .select([...SOURCE_COLUMNS, findings.as('assessment')])
        .where(allOf(place && sql`(received_at, id) < (${place[0]}, ${place[1]})`))
        .orderBy('received_at', 'desc')
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();
    },

    async count(db, selection, most) {
      const counted = selected(db, selection)
        .select(sql`1`.as('one'))
        .limit(most)
        .as('counted');
      const { count } = await db
        .selectFrom(counted)
        .select(sql<number>`count(*)`.as('count'))
        .executeTakeFirstOrThrow();
      return count;
    },

    async extent(db) {
      const { rows } = await sql<Extent>`
        select min(site_lng) as west, min(site_lat) as south, max(site_lng) as east, max(site_lat) as north,
          min(event_at) as earliest, max(event_at) as latest
        from reports where ${members} having count(*) > 0`.execute(db);
      return rows[0];
    },
  };
}

export const reportsLayer = reportLayer(
  'Reports',
  'Every report with its status, the rejected and withdrawn ones included. Several may tell of one event.',
  sql`true`,
  OWN_FINDINGS,
);

export const landslidesLayer = reportLayer(
  'Landslides',
  'Slope failures that a manager verified, one for each event, with the largest of each loss figure.',
  IS_LANDSLIDE,
  WITH_EVENT_LOSSES,
);

export const watchlistLayer = reportLayer(
  'Watch list',
  'Warning signs that are not resolved, rejected or withdrawn, whether verified yet or not.',
  IS_WATCHED,
  OWN_FINDINGS,
);

export const eventsLayer = reportLayer(
  'Events',
  'Verified events of every kind, with the largest of each loss figure.',
  sql`stands_for_event`,
  WITH_EVENT_LOSSES,
);
