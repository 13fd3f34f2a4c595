import type { Summary } from '@landslide/domain';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import type { Condition } from './matching';

interface Groups {
  kinds: { type: string; urgency: string; status: string; deleted: boolean; count: number }[];
  areas: { level: number; code: string; name: string; count: number }[];
}

function tally<Group extends { count: number }>(groups: Group[], keyOf: (group: Group) => string) {
  const counts = new Map<string, number>();
  for (const group of groups) counts.set(keyOf(group), (counts.get(keyOf(group)) ?? 0) + group.count);
  return Object.fromEntries(counts);
}

const sum = (groups: { count: number }[]) => groups.reduce((total, { count }) => total + count, 0);

/** The domain's `summarize`, in one statement, so that all its counts are of the same moment. */
export async function readSummary(db: Db, condition: Condition): Promise<Summary> {
  const { rows } = await sql<Groups>`
    with kinds as (
      select type, urgency, status, deleted, count(*) from reports where ${condition} group by 1, 2, 3, 4
    ), pairs as (
      select area1_code, area2_code, count(*) from reports where ${condition} and not deleted group by 1, 2
    ), counted as (
      select level, code, sum(count) as count
      from pairs, lateral (values (1, nullif(area1_code, area2_code)), (2, area2_code)) as one (level, code)
      where code is not null group by 1, 2
    ), named as (
      select level, code, coalesce(name, code) as name, count from counted left join areas using (level, code)
    )
    select (select coalesce(json_agg(kinds), '[]') from kinds) as kinds,
      (select coalesce(json_agg(named), '[]') from named) as areas`.execute(db);
  const { kinds = [], areas = [] } = rows[0] ?? {};

  const standing = kinds.filter(({ deleted }) => !deleted);
  return {
    total: sum(standing),
    byType: tally(standing, ({ type }) => type),
    byUrgency: tally(standing, ({ urgency }) => urgency),
    byStatus: tally(standing, ({ status }) => status),
    byArea: tally(areas, ({ code }) => code),
    areas: Object.fromEntries(areas.map(({ code, name, level }) => [code, { name, level }])),
    withdrawn: sum(kinds) - sum(standing),
  };
}
