import type { ReportArea, Summary } from '@landslide/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { countRows } from './count-rows';
import type { Condition } from './matching';

interface Groups {
  kinds: { type: string; urgency: string; status: string; deleted: boolean; count: number }[] | null;
  places: [province: string | null, commune: string | null, count: number][] | null;
}

function tally<Group extends { count: number }>(groups: Group[], keyOf: (group: Group) => string) {
  const counts = new Map<string, number>();
  for (const group of groups) counts.set(keyOf(group), (counts.get(keyOf(group)) ?? 0) + group.count);
  return Object.fromEntries(counts);
}

const sum = (groups: { count: number }[]) => groups.reduce((total, { count }) => total + count, 0);

function countAreas(places: Groups['places']) {
  const counts = new Map<string, Omit<ReportArea, 'name'> & { count: number }>();
  const add = (level: number, code: string, count: number) =>
    counts.set(code, { level, code, count: (counts.get(code)?.count ?? 0) + count });
  for (const [province, commune, count] of places ?? []) {
    if (province !== null && province !== commune) add(1, province, count);
    if (commune !== null) add(2, commune, count);
  }
  return [...counts.values()];
}

/**
 * The domain's `summarize`, in one statement, so that all its counts are of the same moment. The reports
 * are counted twice, each time from an index, unless the condition `isCostly` enough to be worked out once.
 */
export async function readSummary(
  { db, areas }: Context,
  condition: Condition,
  isCostly: boolean,
): Promise<Summary> {
  const query = sql<Groups>`
    with chosen as ${isCostly ? sql`materialized` : sql`not materialized`} (
      select status, type, urgency, deleted, area1_code, area2_code from reports where ${condition}
    ), kinds as (
      select status, type, urgency, deleted, count(*) from chosen group by 1, 2, 3, 4
    ), places as (
      select area1_code, area2_code, count(*) from chosen where not deleted group by 1, 2
    )
    select (select json_agg(kinds) from kinds) as kinds,
      (select json_agg(json_build_array(area1_code, area2_code, count)) from places) as places`;
  const [groups] = await countRows(db, query);

  const kinds = groups?.kinds ?? [];
  const standing = kinds.filter(({ deleted }) => !deleted);
  const counted = countAreas(groups?.places ?? null);
  return {
    total: sum(standing),
    byType: tally(standing, ({ type }) => type),
    byUrgency: tally(standing, ({ urgency }) => urgency),
    byStatus: tally(standing, ({ status }) => status),
    byArea: Object.fromEntries(counted.map(({ code, count }) => [code, count])),
    areas: Object.fromEntries(counted.map(({ code, level }) => [code, { name: areas.nameOf(code), level }])),
    withdrawn: sum(kinds) - sum(standing),
  };
}
